<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Redstake preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 40px;
        margin: 24px;
        background: #d9ddd5;
        color: #14231b;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: 844px;
        border: 0;
        border-radius: 24px;
        box-shadow: 0 8px 32px #14231b33;
      }
      aside {
        width: 300px;
        overflow-wrap: anywhere;
      }
      h1 {
        font-size: 20px;
      }
      h2 {
        margin: 20px 0 8px;
        font-size: 14px;
      }
      label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        margin: 8px 0;
      }
      select {
        width: 130px;
        padding: 4px;
      }
      button {
        margin: 0 4px 4px 0;
        padding: 4px 8px;
      }
    </style>
  </head>
  <body>
    <iframe src="./app.html" title="Redstake"></iframe>
    <aside></aside>
    <script type="module" src="./panelEntry.js"></script>
  </body>
</html>
