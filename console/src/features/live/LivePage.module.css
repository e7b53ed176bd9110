.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;

  @media (width < 48em) {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 14px;
    margin-top: -8px;
  }
}

.search {
  flex: 0 1 260px;

  & > :first-child {
    flex-grow: 1 !important;
  }
}

div.board {
  display: flex;
  flex: 1 1 0;
  gap: 16px;
  align-items: flex-start;
  min-height: 280px;

  & > [data-table] {
    flex: 1;
    min-width: 0;
    max-height: 100%;

    @media (width < 48em) {
      margin-inline: calc(-1 * var(--gutter));
      border-inline: 0;
      border-radius: 0;

      & thead {
        position: absolute;
        clip-path: inset(50%);
      }
    }
  }

  @media (width < 48em) {
    margin-bottom: calc(-1 * var(--gutter));
  }
}

.shifts {
  flex: 0 0 272px;
  max-height: 100%;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--line);
  border-radius: 12px;
}

.person {
  display: flex;
  flex: 1;
  gap: 10px;
  align-items: center;
  min-width: 0;
  padding-block: 3px;
}

.lines {
  display: grid;
  line-height: 1.4;

  & > * {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  & > strong {
    font-weight: 560;

    @media (width < 48em) {
      font-size: 0.9375rem;
    }
  }

  & > small {
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
  }

  /* A number is no use cut short, so it takes a line of its own if it must. */
  & > small:has(> b) {
    display: flex;
    flex-wrap: wrap;
    column-gap: 8px;
  }

  & b {
    color: var(--tone);
    font-weight: 600;
  }
}

.remark {
  display: -webkit-box;
  overflow: hidden;
  line-height: 1.25;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.buttons {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
}
