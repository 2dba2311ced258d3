.section-title {
  margin-top: 4px;
  padding-top: 20px;
  border-top: 1px solid var(--divider);
  color: var(--brand);
  font-size: 1.125rem;
  line-height: 1;
}
.waiver-text {
  max-height: max(15rem, 55vh);
  padding: 12px 14px;
  overflow-y: auto;
  border-radius: 10px;
  /* A shade shows that there is more to read, until the text's end scrolls over it. */
  background:
    linear-gradient(var(--subtle), var(--subtle)) bottom / 100% 24px no-repeat local,
    linear-gradient(transparent, rgb(128 128 128 / 45%)) bottom / 100% 24px no-repeat,
    var(--subtle);
  color: var(--text-secondary);
  font-size: 0.9375rem;
  white-space: pre-wrap;
}
.signature {
  outline: none;
  scroll-margin: 96px;
}
.pad {
  position: relative;
  border: 1px solid var(--input-border);
  border-radius: 10px;
}
/* The shape of the signature box. Older phones lack aspect-ratio. */
.pad::before {
  content: '';
  display: block;
  padding-top: calc(100% / 3);
}
.pad canvas {
  position: absolute;
  top: 0;
  width: 100%;
  height: 100%;
  cursor: crosshair;
}
.pad .caption {
  position: absolute;
  inset: auto 14px 5px;
  padding-top: 3px;
  border-top: 1px dashed var(--input-border);
  text-align: center;
}
.pad.inked .caption {
  visibility: hidden;
}
.wrong .pad,
.wrong .control input {
  border-color: var(--danger);
}
.pad-tools {
  display: flex;
  justify-content: space-between;
  margin: -4px -10px;
}

@media (prefers-color-scheme: dark) {
  .pad canvas {
    filter: invert(1);
  }
}
