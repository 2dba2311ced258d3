.content h2 {
  margin-bottom: 10px;
  font-size: 1.125rem;
}
.rich {
  color: var(--text-secondary);
}
.rich > * + * {
  margin-top: 10px;
}
.rich h3,
.rich h4,
.rich h5,
.rich h6 {
  color: var(--text);
  font-size: 1.0625rem;
}
.rich ul,
.rich ol {
  padding-inline-start: 24px;
}
.rich a {
  color: var(--button);
  font-weight: 600;
  text-underline-offset: 3px;
}
.rich li + li {
  margin-top: 4px;
}
.rich blockquote {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--divider);
}
.rich hr {
  border: 0;
  border-top: 1px solid var(--divider);
}
