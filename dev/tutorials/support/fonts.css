@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Literata;
  font-weight: 600;
  src: url('../../../src/assets/fonts/Literata-SemiBold.ttf');
}
