.large-title {
  padding: 16px 16px 8px;
  color: var(--brand);
  font-size: 1.75rem;
}

.list {
  flex: 1;
  overflow-y: auto;
}

.row {
  display: grid;
  grid-template-columns: 44px minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 2px 12px;
  width: 100%;
  padding: 12px 16px;
  border-bottom: 1px solid var(--divider);
  text-align: start;
}

.row:hover {
  background: var(--subtle);
}

.avatar {
  display: grid;
  grid-row: span 2;
  align-self: center;
  place-items: center;
  height: 44px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--brand);
  font-weight: 600;
}

.row-title {
  overflow-wrap: anywhere;
}

.row-title small {
  display: block;
}

.preview {
  display: -webkit-box;
  grid-column: span 2;
  overflow: hidden;
  color: var(--muted);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.empty {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 40px;
  color: var(--muted);
  text-align: center;
}

.empty .icon {
  width: 48px;
  height: 48px;
  stroke-width: 1.25;
}

.tab-bar {
  display: flex;
  border-top: 1px solid var(--divider);
}

.tab-bar button {
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 2px;
  padding: 8px;
  color: var(--muted);
  font-size: 0.75rem;
}

.tab-bar [aria-current='true'] {
  color: var(--brand);
  font-weight: 700;
}
