<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Should I?</title>
    <style>
      html,
      body,
      main {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      main {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Stands in for a phone's system font on a computer that has neither Apple's nor Roboto. */
      main * {
        font-family:
          -apple-system, BlinkMacSystemFont, Inter, Roboto, system-ui, sans-serif !important;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/phone.tsx"></script>
  </body>
</html>
