/* FrameCompositor sets the custom properties. Lengths are video pixels. */
* {
  margin: 0;
}

body {
  display: grid;
  grid-template-rows: 1fr auto 22px;
  place-items: center;
  height: 100vh;
  color: var(--textColor);
  font: 600 34px/44px Inter;
  text-align: center;
  text-wrap: balance;
  background: var(--coverColor);
}

#caption {
  padding: 0 28px 6px;
  opacity: var(--captionOpacity, 0);
}

#caption b {
  color: var(--highlightColor);
  font-weight: inherit;
  white-space: nowrap;
}

main {
  position: relative;
  display: grid;
  overflow: hidden;
  border-radius: 30px;
  box-shadow: 0 0 0 6px var(--bezelColor);
}

main img {
  grid-area: 1 / 1;
  box-shadow: 0 0 48px rgb(0 0 0 / 25%);
}

.push #screen {
  translate: calc(100% * (1 - var(--transitionProgress)));
}

.push #previousScreen {
  translate: calc(-30% * var(--transitionProgress));
}

.pop #screen {
  translate: calc(-30% * (1 - var(--transitionProgress)));
}

.pop #previousScreen {
  z-index: 1;
  translate: calc(110% * var(--transitionProgress));
}

.present #screen {
  translate: 0 calc(100% * (1 - var(--transitionProgress)));
}

.dismiss #previousScreen {
  translate: 0 calc(106% * var(--transitionProgress));
}

#finger {
  position: absolute;
  z-index: 2;
  top: calc(100% * var(--fingerY));
  left: calc(100% * var(--fingerX));
  width: 62px;
  height: 62px;
  background: rgb(from var(--bezelColor) r g b / 38%);
  border: 4px solid white;
  border-radius: 50%;
  box-shadow: 0 2px 14px rgb(0 0 0 / 45%);
  opacity: var(--fingerOpacity, 0);
  translate: -50% -50%;
  scale: calc(1.7 - 0.7 * var(--fingerOpacity, 0));
}

section {
  position: absolute;
  inset: 0;
  z-index: 3;
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 0 64px 96px;
  background: var(--coverColor);
  opacity: var(--cardOpacity, 1);
}

section img {
  width: 132px;
  border-radius: 31px;
  box-shadow: 0 0 0 4px rgb(255 255 255 / 85%);
}

#cardLabel {
  margin: 56px 0 16px;
  color: var(--trimColor);
  font-size: 26px;
  letter-spacing: 3px;
  text-transform: uppercase;
}

#cardTitle {
  font: 600 68px/84px Literata;
}
