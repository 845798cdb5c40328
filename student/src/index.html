<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Your papers – Test Tracker</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="stylesheet" href="/site.css" />
    <link rel="stylesheet" href="/sit/assets/page.css" />
    <script type="module" src="/sit/assets/main.js"></script>
  </head>
  <body>
    <noscript><p class="narrow">Turn on JavaScript to sit a paper.</p></noscript>
  </body>
</html>
