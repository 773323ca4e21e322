<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Redstake pictures</title>
    <style>
      main {
        display: grid;
        grid-template-columns: repeat(auto-fill, 328px);
        gap: 12px;
        font:
          13px system-ui,
          sans-serif;
      }
      figure {
        margin: 0;
      }
      figure > div {
        position: relative;
        min-height: 174px;
      }
    </style>
  </head>
  <body>
    <main></main>
    <script type="module" src="./galleryEntry.js"></script>
  </body>
</html>
