@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../src/assets/fonts/inter_regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../../src/assets/fonts/inter_medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../src/assets/fonts/inter_semibold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../src/assets/fonts/inter_bold.ttf');
}
@font-face {
  font-family: Feather;
  src: url('../../node_modules/@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: Inter, sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone detaches inactive tabs and covered screens, and keeps their layout. */
[style*='z-index: -1'] > [aria-hidden='true'],
[aria-hidden='true'][style*='visibility: hidden'] {
  content-visibility: hidden;
}
