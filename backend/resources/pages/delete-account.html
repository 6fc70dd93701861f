<p>
  In Overfence, open <strong>Profile</strong>, then <strong>Settings</strong>, and choose
  <strong>Delete my account</strong>. If you no longer have the app, write to us from the address
  that you signed up with.
</p>
<h2>What goes</h2>
<p>
  At once, you are signed out everywhere, your open trades are cancelled and nobody can see your
  profile or listings. Within a day we erase your e-mail address, passkeys, profile, listings,
  photos, saves, messages, notes and meeting places. Text of yours in a report that is still under
  review goes within 30 days.
</p>
<h2>What stays</h2>
<p>
  People you traded with keep a bare record of each trade, with the listing titles and “Deleted
  user”. If your account was suspended, a keyed hash of your e-mail address stays, so that it can't
  sign up again.
</p>
