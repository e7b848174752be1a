@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("@fontsource/inter/files/inter-latin-400-normal.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url("@fontsource/inter/files/inter-latin-500-normal.woff2");
}
