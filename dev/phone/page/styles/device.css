:root {
  color-scheme: light dark;
  --brand: light-dark(#014f8f, #26d3c2);
  --button: light-dark(#01589f, #00bfa5);
  --on-button: light-dark(#ffffff, #00251f);
  --tint: color-mix(in srgb, var(--brand) 12%, var(--surface));
  --desk: light-dark(#e3f2fd, #121212);
  --surface: light-dark(#ffffff, #1e1e1e);
  --subtle: light-dark(#f5f5f5, #2a2a2a);
  --text: light-dark(#212121, #ffffff);
  --muted: light-dark(#616161, #bdbdbd);
  --divider: light-dark(#e0e0e0, #424242);
  --input-border: light-dark(#8a8a8a, #757575);
  --placeholder: light-dark(#707070, #aaaaaa);
  --danger: light-dark(#c62828, #ef9a9a);
  --danger-tint: light-dark(#ffebee, #3b0b0e);
  --bezel: #050505;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  scrollbar-width: thin;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 72px;
  height: 100dvh;
  background: var(--desk);
  color: var(--text);
  font:
    1rem/1.35 system-ui,
    sans-serif;
}

ul,
ol {
  list-style: none;
}

a {
  color: var(--brand);
}

small,
time {
  color: var(--muted);
  font-size: 0.75rem;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}

.icon {
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.problem {
  padding: 8px 16px;
  background: var(--danger-tint);
  color: var(--danger);
  font-size: 0.875rem;
}

.phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: var(--surface);
}

.caption,
.status-bar {
  display: none;
}

/* A real phone brings its own frame. */
@media (min-width: 520px) and (min-height: 520px) {
  .phone {
    width: 400px;
    height: min(830px, 100dvh - 40px);
    border: 11px solid var(--bezel);
    border-radius: 56px;
    box-shadow:
      0 0 0 2px var(--input-border),
      0 24px 60px rgb(0 0 0 / 25%);
  }

  .phone::after {
    content: '';
    flex: none;
    width: 128px;
    height: 5px;
    margin: 6px auto 8px;
    border-radius: 3px;
    background: var(--text);
  }

  .status-bar {
    display: grid;
    grid-template-columns: 1fr 112px 1fr;
    place-items: center;
    padding: 10px 8px 6px;
    font-weight: 600;
  }

  .status-bar span {
    display: flex;
    gap: 4px;
  }

  .camera {
    width: 100%;
    height: 32px;
    border-radius: 16px;
    background: var(--bezel);
  }
}

@media (min-width: 900px) and (min-height: 520px) {
  .caption {
    display: grid;
    gap: 12px;
    width: 300px;
  }

  .caption strong {
    color: var(--brand);
    font-size: 1.75rem;
  }
}
