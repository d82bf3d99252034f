<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Should I?</title>
  </head>
  <body></body>
</html>
