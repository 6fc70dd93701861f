<p>Overfence works when neighbours can trust each other. By using it, you agree to these rules.</p>
<ol>
  <li>
    <strong>Be honest.</strong> List only what is yours, use your own photos, and mention flaws.
  </li>
  <li>
    <strong>No weapons, drugs or live animals,</strong> and nothing stolen, counterfeit or illegal
    where you live.
  </li>
  <li>
    <strong>Be kind.</strong> Harassment, hate, threats, sexual content and spam are not tolerated.
  </li>
  <li>
    <strong>Meet in public.</strong> Look the item over first. Hand over cash only in person; never
    pay in advance.
  </li>
  <li><strong>Turn up,</strong> or say in good time that you can't.</li>
</ol>
<p>
  You can report any listing, person or message, and block anyone. They aren't told who reported
  them. Moderators hide listings and suspend accounts that break these rules.
</p>
