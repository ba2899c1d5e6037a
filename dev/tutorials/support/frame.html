<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tutorial frame</title>
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="frame.css" />
  </head>
  <body>
    <header><p id="caption"></p></header>
    <main>
      <img id="previousScreen" alt="" />
      <img id="screen" alt="" />
      <div id="finger"></div>
    </main>
    <section>
      <img src="../../../src/assets/logo.svg" alt="" />
      <p id="cardLabel"></p>
      <h1 id="cardTitle"></h1>
    </section>
  </body>
</html>
