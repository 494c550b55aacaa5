/* The preview's frame, and the parts that a phone's system would draw. */

body {
  --phone-width: 100vw;
  display: flex;
  height: 100dvh;
  margin: 0;
  font-family: system-ui, sans-serif;
}
#phone {
  position: relative;
  flex: none;
  width: var(--phone-width);
  overflow: clip;
}
#app {
  display: flex;
  height: 100%;
  isolation: isolate;
}
/* The app's fields draw their own focus. */
#app input {
  outline: none;
}
iframe {
  display: none;
  flex: 1;
  border: 0;
  border-left: 1px solid #8885;
}

@media (min-width: 700px) {
  body {
    --phone-width: 390px;
  }
  iframe {
    display: block;
  }
}

#banners {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}
.banner,
dialog {
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: light-dark(#f2f2f4, #2c2c30);
  box-shadow: 0 6px 24px #0004;
  font-size: 14px;
  line-height: 1.35;
  overflow-wrap: anywhere;
}
.banner {
  display: flex;
}
:is(.banner, dialog) button {
  min-width: 44px;
  min-height: 44px;
  padding: 12px 16px;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}
.banner button:first-child {
  display: grid;
  flex: 1;
  text-align: left;
}

dialog {
  width: 270px;
  margin-left: calc((var(--phone-width) - 270px) / 2);
  text-align: center;
}
dialog::backdrop {
  width: var(--phone-width);
  background: #0006;
}
dialog h2 {
  margin: 20px 16px 4px;
  font-size: 17px;
}
dialog p {
  margin: 0 16px 20px;
}
dialog div {
  display: flex;
  border-top: 1px solid #8885;
}
dialog div button {
  flex: 1;
  color: light-dark(#0a5fd6, #6cb2ff);
}
dialog div button + button {
  box-shadow: -1px 0 #8885;
}
dialog .destructive {
  color: light-dark(#b91f1a, #ff8a80);
}

/* react-native-web draws a small switch with a teal thumb. This is a phone's. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;

  & > div:nth-child(1) {
    height: 100%;
    border-radius: 14px !important;
  }

  & > div:nth-child(2) {
    background: white !important;
    translate: 4px 4px;
    scale: 1.15;
  }

  &:has(:checked) > div:nth-child(2) {
    translate: -4px 4px;
  }
}
