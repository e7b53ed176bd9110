.page {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  min-height: 0;
  padding: 22px var(--gutter) var(--gutter);
  overflow-y: auto;

  & > * {
    flex-shrink: 0;
  }

  &[data-layout='narrow'] > * {
    width: 100%;
    max-width: 880px;
  }

  &[data-layout='table'] > [data-table] {
    flex-shrink: 1;
    max-height: none;
  }

  @media (width < 48em) {
    padding-top: 14px;
  }

  @media print {
    display: block;
    padding: 0;
    overflow: visible;
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: flex-start;
  justify-content: space-between;
}

.heading {
  flex: 1 1 180px;
  min-width: 0;
}

.parent {
  font-size: var(--mantine-font-size-sm);
}

.title {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  align-items: center;
  min-height: 34px;

  & h1 {
    min-width: 0;
  }
}

.description {
  max-width: 72ch;
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
}

.row,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

/* On a phone the description runs under the actions too. */
@media (width < 48em) {
  .header {
    gap: 6px 12px;
    align-items: center;
  }

  .heading {
    display: contents;
  }

  .title {
    flex: 1 1 auto;
    min-width: 0;
  }

  .parent,
  .description {
    width: 100%;
  }

  .description {
    order: 1;
  }

  /* Stacked, the filters would leave no room for what they filter. */
  .toolbar {
    margin: -4px calc(-1 * var(--gutter));
    padding: 4px var(--gutter);
    overflow-x: auto;
    scrollbar-width: none;

    &,
    & :global(.mantine-Group-root) {
      flex-wrap: nowrap;

      & > * {
        flex: none !important;
      }
    }
  }
}
