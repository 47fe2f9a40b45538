@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  outline: none;
  scrollbar-width: none;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  font:
    14px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
#root {
  display: flex;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone applies a switch's thumbColor in both states. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A phone keeps the layout of a covered screen, and with it a list's scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* Its text is generated content, so that a test's text query finds only the app's own. */
.system-banner {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 10000;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #1f2937;
  color: white;
  font: inherit;
  line-height: 20px;
  text-align: left;
  cursor: pointer;

  &::before,
  &::after {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  &::before {
    content: attr(data-title);
    font-weight: 600;
  }
  &::after {
    content: attr(data-body);
  }
}

.map {
  overflow: clip;
  isolation: isolate;
  background: #f1efe9;
  user-select: none;

  svg {
    cursor: grab;
    touch-action: none;
  }
  text {
    fill: #8a8578;
    font-size: 11px;
    text-anchor: middle;
    text-transform: uppercase;
  }
  button {
    border: 2px solid white;
    border-radius: 22px;
    background: white;
    box-shadow: 0 2px 6px #11182740;
    color: #111827;
    font: inherit;
    font-weight: 600;
    white-space: nowrap;
    cursor: pointer;
  }
  .pin {
    position: absolute;
    padding: 4px 8px;
    translate: -50% -50%;
  }
  .cluster {
    min-width: 44px;
    height: 44px;
    background: #2563eb;
    color: white;
  }
  [aria-pressed='true'] {
    z-index: 1;
    background: #111827;
    color: white;
  }
  .zoom {
    position: absolute;
    top: 35%;
    left: 12px;
    z-index: 2;
    display: grid;
    grid: 36px 36px / 36px;
    gap: 8px;
    font-size: 18px;
  }
}
