div.workspace {
  display: grid;
  flex: 1 1 0;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  gap: 16px;
  min-height: 280px;

  &[data-split] {
    grid-template-columns: minmax(380px, 2fr) minmax(0, 3fr);
  }

  & > [data-table] {
    align-self: start;
    max-height: 100%;
  }
}

.item {
  display: grid;
  grid-template: minmax(22px, auto) auto / auto minmax(40%, 1fr) auto;
  gap: 1px 12px;
  align-items: center;
  padding-block: 5px;

  & > svg {
    grid-row: span 2;
    color: var(--muted);
  }

  & > :is(span, small) {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  & > small {
    grid-column: span 2;
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
  }
}
