@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Literata-Regular;
  src: url('../../src/assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('../../src/assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: Lucide;
  src: url('../../node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html {
  overscroll-behavior: none;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  color: light-dark(#141a2e, #eef0f8);
  color-scheme: light dark;
  background: light-dark(#d9dce8, #05070f);
}

#app {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
}

/* A phone keeps the layout and scroll position of the screens below the top. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#app * {
  touch-action: pan-y;
  scrollbar-width: none;
}

/* A phone breaks a word that is wider than its line. */
#app [dir='auto'] {
  overflow-wrap: anywhere;
}

#app input {
  outline: none;
}

#panel {
  display: none;
}

/* A desktop window shows the app at phone size, beside the simulation panel. */
@media (min-width: 760px) {
  #app {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 20px;
    box-shadow: 0 0 0 8px light-dark(#141a2e, #2c334c);
  }

  #panel {
    display: block;
    width: 260px;
    font: 13px/18px Inter-Regular;
  }
}

#panel h2 {
  margin: 20px 0 6px;
  font: 13px/18px Inter-SemiBold;
}

#panel :is(button, select),
#panel ::file-selector-button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  font: inherit;
  background: light-dark(#fff, #1e2439);
  border: 0;
  border-radius: 8px;
  cursor: pointer;
}
