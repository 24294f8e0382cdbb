<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Lupini</title>
  </head>
  <body>
    <header id="page-header" style="position: absolute; clip-path: inset(50%)">
      <h1>App preview</h1>
    </header>
    <div id="root"></div>
    <script type="module" src="./page/accessibility.entry.ts"></script>
    <script type="module" src="./app.entry.tsx"></script>
  </body>
</html>
