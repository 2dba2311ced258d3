<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Turnlark demo</title>
  </head>
  <body style="max-width: 30rem; margin: 4rem auto; padding: 0 1.5rem; font: 1rem/1.5 system-ui">
    <main>
      <h1>This link needs the server</h1>
      <p>
        The demo is the staff app alone. To try check-in, the waiting room, the display and invites,
        run <code>npm run dev</code>.
      </p>
    </main>
  </body>
</html>
