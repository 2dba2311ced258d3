.top-bar {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  padding: 8px;
  border-bottom: 1px solid var(--divider);
  text-align: center;
  overflow-wrap: anywhere;
}

.top-bar h1 {
  font-size: 1rem;
}

.round {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--brand);
}

/* Reversed, so that it stays scrolled to the newest text. */
.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 0 12px;
  overflow-y: auto;
}

.text {
  display: grid;
  justify-items: start;
  gap: 2px;
  margin-top: 12px;
}

.text time {
  padding: 0 8px;
}

.bubble {
  max-width: 84%;
  padding: 9px 14px;
  border-radius: 20px 20px 20px 4px;
  background: var(--tint);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.mine {
  justify-items: end;
}

.mine .bubble {
  border-radius: 20px 20px 4px;
}

.mine .bubble,
.mine a,
.send {
  background: var(--button);
  color: var(--on-button);
}

.reply-box {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 44px;
  gap: 8px;
  padding: 12px;
}

.reply-box .problem {
  grid-column: span 2;
  border-radius: 10px;
}

.reply-box input {
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
}

.reply-box input::placeholder {
  color: var(--placeholder);
}

.quick-replies {
  display: flex;
  grid-column: span 2;
  justify-content: end;
  gap: 8px;
}

.quick-replies button {
  min-width: 60px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  color: var(--brand);
  font-size: 0.875rem;
  font-weight: 600;
}

.letter {
  flex: 1;
  padding: 16px;
  overflow-y: auto;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.letter h2 {
  margin-bottom: 12px;
  font-size: 1.25rem;
}
