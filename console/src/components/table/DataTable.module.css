.frame {
  display: flex;
  flex-direction: column;
  max-height: var(--table-height, 76dvh);
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;

  &[aria-busy] tbody {
    opacity: 0.55;
    transition: opacity 150ms 200ms;
  }

  @media print {
    max-height: none;
  }
}

.scroller {
  position: relative;
  min-height: 0;
  overflow: auto;
  overflow-anchor: none;
}

.table {
  width: 100%;
  table-layout: fixed;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);

  & :is(th, td) {
    padding: 4px 10px;
    overflow: hidden;
    text-align: start;
    text-overflow: ellipsis;
    white-space: nowrap;

    &:first-child {
      padding-inline-start: 16px;
    }

    &:last-child {
      padding-inline-end: 16px;
    }

    &[data-end] {
      text-align: end;
    }

    /* Buttons that do not fit take another line, where an ellipsis would hide them. */
    &[data-end]:not([data-kind], th) {
      white-space: normal;
    }

    &[data-kind] {
      font-variant-numeric: tabular-nums;
    }
  }

  & th {
    position: sticky;
    top: 0;
    z-index: 2;
    height: 36px;
    border-bottom: 1px solid var(--line);
    background: var(--card);
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 530;
  }

  & .check:first-child {
    width: 40px;
    padding: 0;

    & > label {
      display: flex;
      align-items: center;
      height: 35px;
      padding-inline-start: 16px;
      cursor: pointer;
      user-select: none;
    }
  }
}

.row {
  height: 44px;
  outline-offset: -2px;

  & + & > td {
    border-top: 1px solid var(--line);
  }

  & > td:first-child,
  & > .check + td {
    font-weight: 540;
  }

  &[data-opens] {
    cursor: pointer;
  }

  &:hover {
    background: var(--hover);
  }

  &[aria-current] {
    background: var(--hover);
    box-shadow: inset 3px 0 var(--accent);
  }

  &[data-selected] {
    background: color-mix(in srgb, var(--accent-tint) 55%, transparent);
  }
}

.sort {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  max-width: 100%;
  min-height: 24px;
  padding: 0;
  border: 0;
  border-radius: 4px;
  background: none;
  color: inherit;
  cursor: pointer;

  & > span {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  [data-end] > & {
    flex-direction: row-reverse;
  }

  &:hover,
  :not([aria-sort='none']) > & {
    color: var(--text);
  }

  [aria-sort='none'] > &:not(:hover, :focus-visible) > svg {
    opacity: 0.45;
  }
}

.footer {
  display: flex;
  flex: none;
  gap: 8px;
  align-items: center;
  padding: 4px 6px 4px 16px;
  border-top: 1px solid var(--line);
  background: var(--card);
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);

  & > span {
    margin-inline-end: auto;
  }
}
