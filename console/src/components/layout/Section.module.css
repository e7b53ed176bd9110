.section {
  display: flex;
  flex-direction: column;
  gap: 12px;

  & + &,
  &[data-aside] {
    margin-top: 6px;
    padding-top: 22px;
    border-top: 1px solid var(--line);
  }

  &[data-aside] {
    flex-flow: row wrap;
    column-gap: 40px;

    & > .header {
      flex: 1 1 200px;
    }

    & > .content {
      flex: 4 1 380px;
    }
  }
}

.header {
  display: flex;
  gap: 8px;
  align-items: flex-start;
}

.heading {
  flex: 1;
  min-width: 0;
}

.description {
  margin-top: 2px;
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
}

.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
