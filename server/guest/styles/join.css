.figures {
  display: flex;
  padding: 16px 0;
  text-align: center;
}
.figures div {
  flex: auto;
  padding-inline: 12px;
}
.figures div:first-child {
  flex-shrink: 0;
}
.figures div + div {
  border-inline-start: 1px solid var(--divider);
}
.figures dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.figures dd {
  color: var(--brand);
  font-size: 1.25rem;
  font-weight: 700;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.field label,
.label {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}
.optional {
  color: var(--text-muted);
  font-weight: 400;
}
.control {
  position: relative;
  display: flex;
  gap: 8px;
}
.control input,
.control select {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  outline-offset: -1px;
  appearance: none;
  scroll-margin: 96px;
}
.control ::-webkit-date-and-time-value {
  text-align: start;
}
.control select {
  padding-inline-end: 40px;
  text-overflow: ellipsis;
}
select + .icon {
  position: absolute;
  top: calc(50% - 0.625em);
  right: 14px;
  pointer-events: none;
}
.control .count {
  font-weight: 600;
  text-align: center;
}
.control [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.step {
  display: grid;
  flex: 0 0 64px;
  place-items: center;
  border: 0;
  border-radius: 10px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 1.125rem;
  cursor: pointer;
}
.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.tick input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--button);
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices .tick {
  flex: 1;
  gap: 8px;
  min-height: 48px;
  padding-inline: 12px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  white-space: nowrap;
}
.choices input {
  width: 20px;
  height: 20px;
}
.choices .tick:has(:checked) {
  border-color: var(--brand);
  background: var(--brand-tint);
  color: var(--brand);
}
.remembered {
  align-items: center;
  justify-content: space-between;
  padding-block: 6px;
  padding-inline-end: 4px;
}
.remembered button {
  flex: none;
  text-decoration: underline;
}
.error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  line-height: 1.25;
}
