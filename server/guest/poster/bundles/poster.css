@import '../../styles/palette.css';

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
/* The sheet is 36 by 49 rem, on a screen as on paper. */
html {
  font-size: min(18px, 2.55vw);
}
body {
  background: var(--neutral-tint);
  font:
    1rem/1.3 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}
#page {
  width: 36rem;
  margin: 0 auto 24px;
}
.tools {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-block: 16px;
  color: var(--text-secondary);
  font-size: 16px;
}
button {
  min-height: 48px;
  padding-inline: 32px;
  border: 0;
  border-radius: 10px;
  background: var(--button);
  color: var(--on-button);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.75;
}

.sheet {
  /* Paper is white in either scheme. */
  --paper: #ffffff;
  --brand: #014f8f;
  --text: #212121;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: 49rem;
  padding: 1.25rem;
  border-radius: 0.5rem;
  background: var(--paper);
  box-shadow: var(--shadow);
  color: var(--text);
  overflow-wrap: anywhere;
  text-align: center;
  text-wrap: balance;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 {
  padding: 1.1rem;
  border-radius: 1rem;
  background: var(--brand);
  color: var(--paper);
  font-size: 2rem;
  line-height: 1.15;
}
h1.long {
  font-size: 1.25rem;
}
h2 {
  color: var(--brand);
  font-size: 2.75rem;
  letter-spacing: -0.02em;
}
.lead {
  font-size: 1.15rem;
}
.code svg {
  display: block;
  width: 22rem;
  margin-inline: auto;
  border: 0.25rem solid var(--brand);
  border-radius: 1.5rem;
}
ol {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 1rem;
  counter-reset: step;
  font-weight: 600;
  list-style: none;
}
li::before {
  content: counter(step);
  counter-increment: step;
  display: block;
  width: 2rem;
  margin: 0 auto 0.4rem;
  border-radius: 50%;
  background: var(--brand);
  color: var(--paper);
  line-height: 2rem;
}
.address strong {
  display: block;
  color: var(--brand);
}

/* Without a margin, browsers leave out their own header and footer. */
@page {
  margin: 0;
}
/* 180 by 245 mm: within A4's width and Letter's height. */
@media print {
  html {
    color-scheme: light;
    font-size: 5mm;
  }
  body {
    background: none;
  }
  #page {
    margin-bottom: 0;
    padding-top: 17mm;
  }
  .tools {
    display: none;
  }
  .sheet {
    box-shadow: none;
  }
}
