<!doctype html>
<!-- The app at a phone's width. A wide window shows the switches beside it. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Kickstand preview</title>
  </head>
  <body>
    <div id="phone">
      <div id="app"></div>
      <div id="banners"></div>
    </div>
    <iframe src="/switchboard/" title="Switches" loading="lazy"></iframe>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
