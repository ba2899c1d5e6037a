<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Text editor</title>
    <link rel="stylesheet" href="fonts.css" />
    <style>
      body {
        display: grid;
        align-content: center;
        height: 100vh;
        margin: 0 16px;
        color: #eef0f8;
        font: 600 15px/20px Inter;
        text-align: center;
        background: #1e2439;
      }
      h1 {
        margin: 0 0 20px;
        font: 600 22px/28px Literata;
      }
      label {
        padding: 12px;
        color: #141a2e;
        background: #e2e5ee;
        border-radius: 12px 12px 0 0;
      }
      textarea {
        margin: 0;
        padding: 14px 0 0 16px;
        overflow: hidden;
        color: #141a2e;
        font: 15px/28px Inter;
        border: 0;
        border-radius: 0 0 12px 12px;
        outline: 0;
        resize: none;
      }
    </style>
  </head>
  <body>
    <h1>On your laptop</h1>
    <label for="text">Dropbox › Apps › Obiter › Contracts.txt</label>
    <textarea id="text" rows="11" wrap="off" spellcheck="false"></textarea>
  </body>
</html>
