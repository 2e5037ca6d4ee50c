.has-tools {
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 48px);
  --panel-width: min(356px, 100vw - 28px);
  --gap: 48px;

  overflow: hidden;
}

.tools {
  --background: light-dark(#e4eaee, #04161e);
  --surface: light-dark(#ffffff, #122731);
  --primary: light-dark(#0b6a86, #6cc7de);
  --primary-container: light-dark(#d9eef1, #173947);
  --muted: light-dark(#56666f, #9db2bc);
  --outline: light-dark(#c5d0d7, #395c69);

  position: fixed;
  inset: 0 0 0 auto;
  width: var(--panel-width);
  color: light-dark(#1c2b33, #eaf2f5);
  color-scheme: light dark;
  font:
    15px/1.35 SourceSans3_400Regular,
    system-ui,
    sans-serif;
}

.tools * {
  box-sizing: border-box;
  margin: 0;
}

.tools-content {
  display: flex;
  flex-direction: column;
  gap: 10px;
  height: 100%;
  padding: 10px;
  overflow-y: auto;
  background: var(--background);
}

.tools :is(section, article) {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 14px 14px;
  border-radius: 14px;
  background: var(--surface);
}

.tools article {
  padding: 10px;
  border: 1px solid var(--outline);
}

.tools header,
.tools-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
}

.tools h2 {
  flex: 1;
  font:
    13px SourceSans3_700Bold,
    system-ui,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
  white-space: nowrap;
}

.tools small {
  color: var(--muted);
  font-size: 14px;
}

.tools a {
  color: var(--primary);
}

.tools :is(button, input, select) {
  height: 32px;
  padding: 0 11px;
  font: inherit;
}

.tools :is(input, select) {
  min-width: 0;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
}

.tools-row > :is(p, select) {
  flex: 1;
  overflow-wrap: anywhere;
}

.tools button {
  border: 0;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  cursor: pointer;
}

.tools button:is(:active, [aria-pressed='true']) {
  background: var(--primary);
  color: var(--surface);
}

.tools button:disabled {
  opacity: 0.45;
  pointer-events: none;
}

/* A phone-sized window: the panel is a drawer behind an edge tab. */
@media (width < 860px) {
  .tools[data-open='false'] {
    translate: 100%;
  }

  .tools[data-open='false'] .tools-content {
    display: none;
  }

  .tools .tools-tab {
    position: absolute;
    top: 40%;
    right: 100%;
    height: auto;
    padding: 10px 1px;
    border-radius: 8px 0 0 8px;
    font-size: 13px;
    writing-mode: vertical-rl;
  }
}

/* A desktop window: the body is a phone frame, with the panel beside it. */
@media (width >= 860px) {
  .has-tools {
    --side-margin: calc(
      (100vw - var(--phone-width) - var(--gap) - var(--panel-width)) / 2
    );

    background: light-dark(#e4eaee, #04161e);
    color-scheme: light dark;
  }

  .has-tools body {
    position: fixed;
    inset: 0 auto 0 var(--side-margin);
    width: var(--phone-width);
    height: var(--phone-height);
    margin: auto 0;
    border-radius: 44px;
    box-shadow:
      0 0 0 9px #10181c,
      0 0 0 11px #56666f,
      0 24px 60px #04161e66;
    color-scheme: normal;
    /* Confines `position: fixed` modals to the frame. */
    contain: paint;
  }

  /* The camera cut-out. */
  .has-tools body::after {
    position: fixed;
    inset: 10px 0 auto;
    z-index: 10000;
    width: 108px;
    height: 28px;
    margin: auto;
    border-radius: 14px;
    background: #10181c;
    content: '';
  }

  .has-tools body * {
    scrollbar-width: none;
  }

  .tools {
    right: var(--side-margin);
    height: var(--phone-height);
    margin: auto 0;
  }

  .tools-tab {
    display: none;
  }
}

/* react-native-web's Switch, redrawn like a phone's: the track, then the thumb. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}
