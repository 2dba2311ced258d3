<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Guest's phone · Turnlark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/phone/main.css" />
    <script type="module" src="/dev/phone/main.js"></script>
  </head>
  <body>
    <aside class="caption">
      <strong>The guest's phone</strong>
      <p>In development, every text and mail lands here, and none is really sent.</p>
      <p>Tap Notify in the staff app, answer as the guest, and watch the line change.</p>
    </aside>
    <main id="phone" class="phone"></main>
  </body>
</html>
