<h2>What we keep</h2>
<ul>
  <li>Your e-mail address and passkeys, to sign you in and tell you what you missed.</li>
  <li>
    Your name, picture, settings, listings, photos, saves, trades, messages, blocks and reports.
  </li>
  <li>
    Your home area and your listings' areas, rounded to about 1 km. Your exact position never leaves
    your phone. We remove location tags from every photo.
  </li>
  <li>
    For one day, a scrambled form of the e-mail and network address behind each sign-in attempt, to
    stop code guessing.
  </li>
</ul>
<h2>What others see</h2>
<p>
  Signed-in people see your name, picture, badges, number of trades and listings, with an area name,
  a rough distance and an offset pin. They never see your e-mail address. An owner learns that you
  saved their listing only when you match, unless you choose to show your saves. Messages and
  meeting places are for the two of you; a moderator sees a message only if it is reported.
</p>
<h2>Other companies</h2>
<p>
  Draft with AI runs on our own server, and a photo sent for drafting isn't kept. Our mail provider
  delivers our e-mails. Your phone's map provider (Apple or Google) draws the maps. Crash reports go
  to Bugsnag with your account number and details of your phone, and without your location. We don't
  sell data or show adverts.
</p>
<h2>Deleting your data</h2>
<p>
  You can <a href="delete-account">delete your account</a> at any time. If it was suspended, we keep
  a keyed hash of your e-mail address, so that it can't sign up again.
</p>
<p>Place names come from <a href="https://www.geonames.org">GeoNames</a> (CC BY 4.0).</p>
