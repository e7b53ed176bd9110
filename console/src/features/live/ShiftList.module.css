.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;

  & > button {
    border: 0;
    border-radius: 8px;
    outline-offset: -2px;
    background: none;
    text-align: start;
    cursor: pointer;

    &:is(:hover, :active) {
      background: var(--hover);
    }

    &[aria-pressed='true'] {
      background: var(--hover);
      box-shadow: inset 0 0 0 1.5px var(--accent);
    }

    @media (width < 48em) {
      min-height: 44px;
    }
  }
}

.event {
  padding: 6px 10px;
  color: var(--text);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;

  &:not(:first-child) {
    margin-top: 10px;
  }
}

.shift {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 5px;
  padding: 8px 10px;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.line {
  display: flex;
  gap: 8px;
  align-items: baseline;
  justify-content: space-between;
  white-space: nowrap;

  & > strong {
    overflow: hidden;
    color: var(--text);
    font-size: var(--mantine-font-size-sm);
    font-weight: 500;
    text-overflow: ellipsis;
  }
}

.bar {
  display: flex;
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background: var(--line-strong);

  & > :first-child {
    background: var(--accent-fill);
  }

  & > :last-child {
    background: var(--danger);
  }
}

.tally {
  display: flex;
  flex-wrap: wrap;
  gap: 0 10px;

  & > b {
    color: var(--tone);
    font-weight: 560;
  }
}
