.lines {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);

  & th {
    width: 100%;
    padding: 0 0 8px;
    font-weight: inherit;
    text-align: start;
  }

  & td {
    padding: 0 0 8px 14px;
    font-variant-numeric: tabular-nums;
    text-align: end;
    white-space: nowrap;

    &:not(:last-child) {
      color: var(--muted);
    }
  }

  & tfoot :is(th, td) {
    padding-block: 10px 0;
    border-top: 1px solid var(--line-strong);
    font-weight: 620;
  }
}
