/* An upright monitor, a phone or a website's column. Too short a frame scrolls. */
@media (orientation: portrait) {
  html {
    font-size: max(12px, min(4vw, 2.1vh));
  }
  .board {
    grid-template: auto 1fr auto auto / minmax(0, 1fr);
    gap: 0.6rem;
    padding: 0.75rem;
  }
  .panel {
    grid-template-columns: minmax(0, 1fr) auto;
    padding-block: 0.75rem;
  }
  .more {
    grid-area: 1 / 2;
    align-self: center;
  }
  h2 + * {
    grid-column: 1 / -1;
  }
  .medium {
    font-size: 1.5rem;
  }
  ol {
    gap: 0.15rem;
  }
  .next .quiet {
    padding-block: 2rem;
  }
  .join {
    grid-template: auto / minmax(0, 1fr) 7rem;
  }
  dt {
    font-size: 1rem;
  }
  dd {
    font-size: 1.5rem;
  }
}
