:root {
  color-scheme: light dark;
  accent-color: #ad5a33;
}

/* A phone's scroll bars take no room. */
body > div * {
  scrollbar-width: none;
}

.date-picker {
  padding: 12px;
  border: 1px solid #858e88;
  border-radius: 14px;
  font: 16px system-ui;
}

@media (min-width: 760px) {
  body {
    --height: min(844px, 100vh - 40px);
    --top: calc((100vh - var(--height)) / 2);
    background: light-dark(#e6e9e4, #1c201d);
  }

  /* The app's root, and each sheet. The transform keeps what is fixed inside the frame. */
  body > #root,
  body > div:has([aria-modal]) {
    position: fixed;
    top: var(--top);
    left: calc(50% - 362px);
    width: 390px;
    height: var(--height);
    overflow: hidden;
    border-radius: 26px;
    box-shadow: 0 0 0 8px light-dark(#111412, #3a413b);
    transform: translateZ(0);
  }

  aside {
    position: fixed;
    top: calc(var(--top) - 8px);
    left: calc(50% + 64px);
    display: grid;
    gap: 10px;
    width: 304px;
    max-height: calc(var(--height) + 16px);
    overflow-y: auto;
    font: 13px/1.45 system-ui;
  }
}

aside section {
  display: grid;
  gap: 7px;
  padding: 12px 14px;
  border-radius: 14px;
  background: light-dark(#fff, #0c0e0d);
}

aside :is(h2, p, ul, fieldset) {
  margin: 0;
  padding: 0;
  border: 0;
  font-size: inherit;
  list-style: none;
}

aside p {
  color: light-dark(#4f5752, #c1c8c2);
  font-size: 12px;
}

aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

aside fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

aside :is(button, select) {
  padding: 5px 8px;
  border: 1px solid light-dark(#c8cec9, #4b534d);
  border-radius: 8px;
  background: light-dark(#f7f8f6, #212622);
  font: inherit;
}

aside code {
  font-size: 12px;
  user-select: all;
}
