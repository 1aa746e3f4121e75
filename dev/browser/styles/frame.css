@font-face {
  font-family: Poppins-Regular;
  src: url('../../../assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../../assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../../assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#e9ece8, #121412);
  --bezel: light-dark(#1b1a1b, #343734);
  --page: light-dark(#fff, #000);
  --tile: light-dark(#f3f3f3, #1b1a1b);
  --outline: light-dark(#dcdfdb, #303030);
  --control: light-dark(#808080, #6e6e6e);
  --text: light-dark(#000, #fff);
  --quiet: light-dark(#5c5c5c, #a0a0a0);
  --accent: light-dark(#06700b, #3ad04b);
  --tint: light-dark(#cee8d7, #16301b);
  --near: light-dark(#8a5300, #ffb800);
  --over: light-dark(#ab1e3e, #ff4757);
  --fill: #08820e;
  height: 100%;
  background: var(--desk);
}

/* The body is the phone's screen. Containment keeps modals, which are fixed to it, inside. */
body {
  position: fixed;
  inset: 0;
  margin: 0;
  contain: strict;
  background: var(--page);
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* The first sample of a run takes a few seconds to generate. */
#app:empty::before {
  content: 'Starting…';
  margin: auto;
  color: var(--quiet);
  font: 14px/21px Poppins-Regular;
}

@media (min-width: 600px) {
  :root {
    --frame-height: min(844px, 100dvh - 40px);
    --frame-left: calc(50vw - 195px);
  }

  body {
    left: var(--frame-left);
    width: 390px;
    height: var(--frame-height);
    margin-block: auto;
    border-radius: 26px;
    box-shadow:
      0 0 0 8px var(--bezel),
      0 16px 48px #0004;
  }
}

@media (min-width: 860px) {
  :root {
    --frame-left: calc(50vw - 404px);
  }
}
