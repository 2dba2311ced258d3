.standing {
  display: grid;
  gap: 24px;
  padding-block: 28px;
}
.place {
  display: grid;
  justify-items: center;
  gap: 6px;
  text-align: center;
}
.place h2 {
  color: var(--text-muted);
  font-size: 1rem;
  font-weight: 400;
}
.position {
  color: var(--brand);
  font-size: min(6.5rem, 20vw);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.1;
  white-space: nowrap;
}
.pill {
  padding: 3px 12px;
  border-radius: 1em;
  background: var(--tint);
  color: var(--ink);
  font-size: 0.875rem;
  font-weight: 600;
}
.key-fact {
  font-size: 1.375rem;
  font-weight: 600;
}

.progress {
  display: flex;
  gap: 4px;
  padding: 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  list-style: none;
  text-align: center;
}
.progress li {
  flex: 1;
}
.progress li::before {
  content: '';
  display: block;
  height: 6px;
  margin-bottom: 8px;
  border-radius: 3px;
  background: var(--divider);
  transition: background 0.4s;
}
.progress .reached::before {
  background: var(--ink);
}
.progress [aria-current] {
  color: var(--ink);
  font-weight: 600;
}

.replies {
  display: grid;
  gap: 12px;
}
.ringer {
  display: flex;
  align-items: center;
  justify-self: center;
  gap: 8px;
  margin-bottom: -12px;
  padding-inline: 16px;
}
.ringer[aria-pressed='true'] {
  background: var(--brand-tint);
}

.question {
  border: 2px solid var(--ink);
  color: var(--text-secondary);
}
.question h2 {
  margin-bottom: 4px;
  color: var(--text);
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices form {
  flex: 1 1 9rem;
}

.freshness {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  min-height: 44px;
}
.freshness a {
  padding: 13px 10px;
  color: var(--button);
  font-weight: 600;
}
.live span::before,
.reconnecting span::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-inline-end: 8px;
  border-radius: 50%;
  background: var(--success);
}
.reconnecting {
  color: var(--warning);
}
.reconnecting span::before {
  border: 2px solid;
  background: none;
}
