.frame {
  position: relative;
  overflow: auto;
  border: 1px solid var(--line);
  border-radius: 12px;
  isolation: isolate;

  &[aria-busy] tbody {
    opacity: 0.55;
    transition: opacity 150ms 200ms;
  }
}

.grid {
  width: 100%;
  table-layout: fixed;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);

  & :is(th, td) {
    padding: 4px;
    text-align: start;
    vertical-align: top;

    &:not(:last-child) {
      border-inline-end: 1px solid var(--line);
    }
  }

  & tr + tr > * {
    border-top: 1px solid var(--line);
  }

  & thead th {
    position: sticky;
    top: 0;
    z-index: 2;
    padding: 9px 13px;
    border-bottom: 1px solid var(--line);
    background: var(--card);
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;

    &:first-child {
      left: 0;
      z-index: 3;
      width: 16%;
      padding-inline: 16px;
      font-weight: 530;

      @media (width < 62em) {
        width: 120px;
      }
    }

    &[aria-current] {
      box-shadow: inset 0 -2px var(--accent-fill);
    }
  }

  & tbody th {
    position: sticky;
    left: 0;
    z-index: 1;
    padding: 10px 10px 10px 16px;
    background: var(--surface);
  }
}

.day {
  display: block;
  color: var(--text);
  font-weight: 600;

  [aria-current] > & {
    color: var(--accent);
  }
}

.name,
.detail {
  display: -webkit-box;
  overflow: hidden;
  line-height: 1.35;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.name {
  font-weight: 560;

  & > a {
    color: inherit;
    font-weight: inherit;
    outline-offset: -2px;
    text-decoration: none;

    &:hover {
      text-decoration: underline;
    }
  }
}

.detail {
  margin-top: 2px;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
}
