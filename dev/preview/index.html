<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evenstride preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame/frame.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="root">
      <p>Loading Evenstride. If it is open in another tab, close that tab.</p>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
