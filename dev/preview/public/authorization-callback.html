<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Obiter</title>
  </head>
  <body>
    <script>
      window.opener.postMessage(location.href, location.origin)
    </script>
  </body>
</html>
