.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 4px;

  @media (width < 48em) {
    flex-wrap: nowrap;
    margin: -6px calc(-1 * var(--gutter));
    padding-inline: var(--gutter);
    overflow-x: auto;
    scrollbar-width: none;
  }
}

.choice {
  display: flex;
  flex: none;
  gap: 6px;
  align-items: center;
  min-height: 32px;
  padding-inline: 11px;
  border: 1px solid var(--tint, var(--line));
  border-radius: 999px;
  background: var(--tint, transparent);
  color: var(--tone, var(--muted));
  font-size: var(--mantine-font-size-sm);
  font-weight: 530;
  cursor: pointer;

  & > b {
    color: var(--tone, var(--text));
    font-variant-numeric: tabular-nums;
    font-weight: 640;
  }

  &:hover {
    border-color: var(--tone, var(--muted));
  }

  &[aria-pressed='true'] {
    border-color: transparent;
    background: var(--tone, var(--text));

    &,
    & > b {
      color: var(--surface);
    }
  }

  @media (width < 48em) {
    min-height: 44px;
    padding-inline: 14px;
    outline-offset: -2px;
  }
}
