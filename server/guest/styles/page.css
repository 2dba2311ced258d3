*,
::before {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button,
input,
select {
  font: inherit;
  touch-action: manipulation;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.3;
}
h2 {
  color: var(--brand);
  font-size: 1.25rem;
  line-height: 1.25;
}

.column {
  max-width: 30rem;
  margin-inline: auto;
  padding-inline: 16px;
}
.band {
  padding: 24px 0 60px;
  border-radius: 0 0 20px 20px;
  background: var(--brand);
  color: var(--on-brand);
}
.band p {
  margin-top: 2px;
  font-size: 0.9375rem;
}
main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
main {
  gap: 12px;
  margin-top: -44px;
  padding-bottom: 24px;
}
.card {
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}
.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.centred {
  text-align: center;
}
.aside {
  color: var(--text-secondary);
  text-align: center;
  text-wrap: balance;
}
.note {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--ink);
  font-size: 0.875rem;
}
.note strong {
  display: block;
}
.note .icon {
  width: 1.45em;
  height: 1.45em;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  width: 100%;
  min-height: 52px;
  padding: 8px 12px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--button);
  color: var(--on-button);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.outline {
  border-color: currentColor;
  background: none;
  color: var(--ink, var(--button));
}
.button:disabled {
  pointer-events: none;
}
.text-button {
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--button);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}
.text-button:active,
.button:active,
.step:active {
  opacity: 0.75;
}
.button.busy::before {
  content: '';
  width: 1.1em;
  height: 1.1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

.headline {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding-block: 8px;
  text-align: center;
}
.headline h2 {
  color: var(--ink);
  font-size: 1.625rem;
  text-wrap: balance;
}
.emblem {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 6px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--ink);
  font-size: 30px;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
@media (hover: hover) {
  .button:hover,
  .step:hover {
    filter: brightness(0.95);
  }
  .button.outline:hover {
    background: var(--tint, var(--brand-tint));
    filter: none;
  }
}
@media (min-width: 900px) {
  .band {
    padding-top: 56px;
  }
  h1 {
    font-size: 1.75rem;
  }
}
@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
