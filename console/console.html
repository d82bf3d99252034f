<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Moderation</title>
  </head>
  <body></body>
</html>
