<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141117" media="(prefers-color-scheme: dark)" />
    <meta property="og:title" content="Should I?" />
    <meta
      name="description"
      property="og:description"
      content="Snap it, ask, and get a kind second opinion."
    />
    <link rel="icon" href="/src/pages/logo.svg" />
    <title>Should I?</title>
  </head>
  <body>
    <noscript>Turn on JavaScript to open this page.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/pages/main.tsx"></script>
  </body>
</html>
