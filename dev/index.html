<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earwitness</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/styles/frame.css" />
    <link rel="stylesheet" href="./browser/styles/controls.css" />
    <link rel="stylesheet" href="./browser/styles/panel.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module" src="./browser/main.tsx"></script>
  </body>
</html>
