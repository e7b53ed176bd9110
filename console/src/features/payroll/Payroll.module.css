.tabs {
  display: flex;
  gap: 22px;
  margin-top: -8px;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--line);

  & > a {
    flex: none;
    padding: 11px 0 10px;
    border-bottom: 2px solid transparent;
    outline-offset: -2px;
    color: var(--muted);
    font-size: var(--mantine-font-size-sm);
    font-weight: 530;
    line-height: 21px;
    text-decoration: none;

    &:hover {
      color: var(--text);
    }

    &[data-current] {
      border-color: var(--accent-fill);
      color: var(--text);
    }
  }
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 36px;
  margin: 0;

  & dt {
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
  }

  & dd {
    margin: 0;
    font-size: 1.125rem;
    font-variant-numeric: tabular-nums;
    font-weight: 520;
    letter-spacing: -0.015em;
    line-height: 32px;
  }

  & > :first-child > dd {
    font-size: 1.5rem;
    font-weight: 640;
  }
}

.breakdown {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);

  & th {
    width: 100%;
    padding: 3px 0;
    font-weight: inherit;
    text-align: start;
    overflow-wrap: anywhere;
  }

  & td {
    padding: 3px 0 3px 16px;
    font-variant-numeric: tabular-nums;
    text-align: end;
    vertical-align: top;
    white-space: nowrap;
  }

  & tbody {
    border-bottom: 1px solid var(--line);

    & [scope='rowgroup'] {
      font-weight: 560;
    }

    & + tbody [scope='rowgroup'] {
      padding-top: 12px;
    }

    & > :last-child > * {
      padding-bottom: 12px;
    }

    & th + td {
      color: var(--muted);
    }
  }

  & tfoot > tr > * {
    padding-top: 12px;
    font-size: var(--mantine-font-size-lg);
    font-weight: 620;
  }
}

/* Five choices are wider than a phone. */
.choices {
  flex-wrap: wrap;
  max-width: 100%;
  border-radius: 17px;
}

.short > [data-table] {
  max-height: 320px;
}
