* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
/* Every screen is at least 44 by 25 rem, so one layout fills them all. */
html {
  font-size: min(2.25vw, 4vh);
}
body {
  background: var(--page);
  color: var(--text);
  font:
    600 1rem/1.2 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: 100%;
}
h1,
time {
  font-size: 1.5rem;
  font-weight: 700;
}
.board {
  display: grid;
  grid-template: auto 1fr / 5fr 4fr 9.5rem;
  gap: 0.75rem;
  min-height: 100vh;
  padding: 1rem;
}
header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 0.5rem;
  padding-inline: 0.25rem;
}
header h1 {
  flex: 1;
}
header h1,
bdi {
  overflow: hidden;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}
time {
  color: var(--text-secondary);
}
.stale {
  display: block;
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--ink);
}
.quiet {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.5rem;
  color: var(--text-muted);
  text-align: center;
  text-wrap: balance;
}
.icon {
  width: 3.5rem;
  height: 3.5rem;
  padding: 0.8rem;
  border-radius: 1rem;
  background: var(--brand-tint);
  fill: var(--brand);
}
.standby {
  min-height: 100vh;
  padding: 2rem;
}
.standby h1 {
  color: var(--text);
}
