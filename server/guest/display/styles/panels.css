.panel {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  gap: 0.5rem;
  padding: 1rem;
  border-radius: 0.9rem;
  background: var(--surface);
  box-shadow: 0 0.05rem 0.25rem rgb(0 0 0 / 14%);
}
h2 {
  color: var(--brand);
  font-size: 1.25rem;
}
li {
  display: flex;
  align-items: center;
  gap: 0.6rem;
}
bdi::first-letter {
  text-transform: uppercase;
}
.more {
  color: var(--text-muted);
  font-size: 1.1rem;
}

.lit {
  background: var(--brand);
}
.lit,
.lit h2,
.lit .more {
  color: var(--on-brand);
}
ul,
ol {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}
.called li {
  font-weight: 700;
  animation: beckon 1s ease-in-out 3;
  transform-origin: left;
}
.huge {
  font-size: 2.9rem;
}
.large {
  font-size: 2.2rem;
}
.medium {
  font-size: 1.75rem;
}
.crowded {
  grid-template: repeat(6, 1fr) / repeat(2, minmax(0, 1fr));
  column-gap: 0.5rem;
  font-size: 1.2rem;
}

ol {
  grid-template-rows: repeat(6, 1fr);
  font-size: 1.5rem;
}
.rank {
  flex: none;
  min-width: 1.8em;
  padding-inline: 0.3em;
  border-radius: 1em;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.7em;
  font-weight: 700;
  line-height: 1.8;
  text-align: center;
}

dl {
  display: grid;
  align-content: center;
  gap: 0.75rem;
}
dt {
  color: var(--text-muted);
  font-size: 0.85rem;
}
dd {
  font-size: 1.25rem;
  font-weight: 700;
  text-wrap: balance;
}
figure {
  display: grid;
  align-self: end;
  gap: 0.4rem;
  color: var(--brand);
  font-weight: 700;
  text-align: center;
}
.code svg {
  display: block;
  border: 1px solid var(--divider);
  border-radius: 0.5rem;
}

@media (orientation: landscape) {
  .next .long,
  .crowded .long {
    font-size: 0.8em;
  }
}
@keyframes beckon {
  50% {
    transform: scale(1.05);
  }
}
@media (prefers-reduced-motion: reduce) {
  .called li {
    animation: none;
  }
}
