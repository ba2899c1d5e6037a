<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Connect Obiter to Dropbox</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#ffffff, #0e1220);
        --surface: light-dark(#f5f6fb, #181d30);
        --border: light-dark(#e2e5ee, #2c334c);
        --text: light-dark(#141a2e, #eef0f8);
        --text-supporting: light-dark(#555e74, #a9b1ca);
        --primary: light-dark(#2f45c5, #a3b2ff);
        --on-primary: light-dark(#ffffff, #0e1220);
        --primary-container: light-dark(#e8ebff, #242c58);
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        padding: 24px;
        background: var(--background);
        color: var(--text);
        font:
          15px/22px Inter,
          system-ui,
          sans-serif;
      }
      main {
        display: grid;
        gap: 24px;
        width: 100%;
        max-width: 380px;
      }
      header {
        display: grid;
        justify-items: center;
        gap: 16px;
        text-align: center;
      }
      h1 {
        font-size: 22px;
        line-height: 28px;
        text-wrap: balance;
      }
      svg {
        flex: none;
        width: 22px;
        height: 22px;
        fill: none;
        stroke: var(--primary);
        stroke-width: 2;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      header svg {
        width: 72px;
        height: 72px;
        padding: 18px;
        border-radius: 22px;
        background: var(--primary-container);
      }
      ul {
        padding: 0 16px;
        border-radius: 16px;
        background: var(--surface);
      }
      li {
        display: flex;
        align-items: center;
        gap: 14px;
        padding: 14px 0;
      }
      li + li {
        border-top: 1px solid var(--border);
      }
      small,
      footer {
        display: block;
        color: var(--text-supporting);
        font-size: 13px;
        line-height: 18px;
      }
      footer {
        text-align: center;
      }
      form {
        display: grid;
        gap: 12px;
      }
      button {
        min-height: 52px;
        border: 0;
        border-radius: 12px;
        background: var(--primary-container);
        color: var(--primary);
        font: inherit;
        font-size: 16px;
        font-weight: 600;
        cursor: pointer;
      }
      button[value='allow'] {
        background: var(--primary);
        color: var(--on-primary);
      }
      button:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path
            d="M3 7a2 2 0 0 1 2-2h4l2 3h8a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z"
          />
        </svg>
        <h1>Obiter would like to read its own folder in your Dropbox</h1>
      </header>
      <ul>
        <li>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <circle cx="12" cy="8" r="4" />
            <path d="M5 21a7 6 0 0 1 14 0" />
          </svg>
          <p>Sam Student<small>student@example.com</small></p>
        </li>
        <li>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="m5 13 4 4L19 7" />
          </svg>
          <p>
            View files in Apps › Obiter<small
              >It can’t change them or see other folders</small
            >
          </p>
        </li>
        <li>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="m5 13 4 4L19 7" />
          </svg>
          <p>
            View your name and email<small
              >To show which account is connected</small
            >
          </p>
        </li>
      </ul>
      <form method="post">
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="cancel">Cancel</button>
      </form>
      <footer>A test account on a local stand-in for Dropbox</footer>
    </main>
  </body>
</html>
