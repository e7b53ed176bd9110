.overlay {
  background: var(--scrim);
  backdrop-filter: none;
}

.content {
  border-radius: 14px;
  background: var(--raised);
  box-shadow: var(--floating);
}

.search input {
  font-size: 1rem;
}

.results {
  padding: 6px;
  border-top: 1px solid var(--line);
}

.list {
  max-height: min(640px, 100dvh - 200px);
  overflow-y: auto;
}

.hit {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 40px;
  padding: 4px 10px;
  border-radius: 8px;
  color: var(--text);
  font-size: var(--mantine-font-size-md);
  scroll-margin-top: 32px;

  &:hover {
    background: var(--hover);
  }

  &[data-combobox-selected] {
    background: var(--muted-tint);
  }
}

.icon {
  display: grid;
  flex: 0 0 28px;
  place-items: center;
  color: var(--muted);
}

.note {
  flex: none;
  margin-inline-start: auto;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}
