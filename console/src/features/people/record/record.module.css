.columns {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 32px;
  align-items: flex-start;
}

.aside {
  display: grid;
  flex: 1 1 350px;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 12px;
  min-width: 0;
}

.tabs {
  flex: 999 1 540px;
  min-width: 0;

  & [role='tabpanel'] > section + section {
    border-top: 0;
  }
}

.lines {
  margin: 0;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  font-size: var(--mantine-font-size-sm);
  list-style: none;

  & > li + li {
    border-top: 1px solid var(--line);
  }
}

.line {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 50px;
  padding: 6px 16px;
  color: inherit;
  font-weight: 540;
  text-decoration: none;
  outline-offset: -2px;

  & > :first-child {
    flex: 1;
  }

  &[href]:hover {
    background: var(--hover);
  }
}

.amount {
  min-width: 76px;
  font-variant-numeric: tabular-nums;
  text-align: end;
}
