<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sesqui</title>
    <link rel="icon" href="data:," />
    <style>
      /* The size of a form sheet on an iPad. */
      :root {
        --expo-router-modal-width: 540px;
        --expo-router-modal-height: 620px;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0a0a0a;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      input {
        outline: none;
      }
      /* A switch's thumb stays white on iOS. */
      div:has(+ input[role='switch']) {
        background: #fff !important;
      }
    </style>
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
