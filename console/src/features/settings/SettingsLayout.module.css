.layout {
  display: flex;
  flex: 1;
  min-height: 0;
}

.sections {
  display: flex;
  flex: 0 0 208px;
  flex-direction: column;
  gap: 2px;
  padding: 14px 12px;
  overflow: auto;
  border-inline-end: 1px solid var(--line);
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;

  & > p {
    margin: 16px 10px 4px;
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
  }

  & > a {
    display: flex;
    flex: none;
    gap: 10px;
    align-items: center;
    height: 32px;
    padding-inline: 10px;
    border-radius: 8px;
    color: var(--text);
    text-decoration: none;
    outline-offset: -2px;

    & > svg {
      color: var(--muted);
    }

    &:hover {
      background: var(--hover);
    }

    &[aria-current] {
      background: var(--field);

      & > svg {
        color: var(--accent);
      }
    }
  }
}

@media (width < 62em) {
  .layout {
    flex-direction: column;
  }

  .sections {
    flex: none;
    flex-direction: row;
    padding: 4px 8px;
    border-inline-end: 0;
    border-bottom: 1px solid var(--line);

    & > p {
      display: none;
    }

    & > a {
      gap: 6px;
      height: 44px;
    }
  }
}
