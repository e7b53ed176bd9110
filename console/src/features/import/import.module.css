.drop {
  border: 1.5px dashed var(--line-strong);
  border-radius: 12px;
  background: var(--card);

  &[data-over] {
    border-color: var(--accent);
    background: var(--accent-tint);
  }
}

.file {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  padding: 10px 12px 10px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}

.fileName {
  display: grid;
  flex: 1 1 180px;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  align-items: center;
  min-height: 38px;
  font-weight: 540;

  & > svg {
    color: var(--accent);
  }
}

.option {
  display: grid;
  grid-template-columns: auto 170px;
  gap: 8px;
  align-items: center;

  & > * {
    margin: 0;
  }
}

.review {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 28px;
  align-items: flex-start;

  &[aria-busy='true'] > .outcome {
    opacity: 0.55;
    transition: opacity 150ms 300ms;
  }
}

.outcome {
  display: flex;
  flex: 100 1 640px;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}

.notices {
  display: flex;
  flex-direction: column;
  gap: 8px;

  &:empty {
    display: none;
  }
}

.columns {
  flex: 1 1 340px;
  min-width: 0;

  & ul {
    margin: 0;
    padding: 0;
    border: 1px solid var(--line);
    border-radius: 12px;
    list-style: none;
  }

  & li {
    display: grid;
    grid-template-columns: 18px minmax(0, 1fr) minmax(0, 1fr);
    gap: 8px;
    align-items: center;
    padding: 5px 8px 5px 12px;
    font-size: var(--mantine-font-size-sm);
    font-weight: 540;

    & + li {
      border-top: 1px solid var(--line);
    }

    &[data-ignored],
    &[data-ignored] input {
      color: var(--muted);
      font-weight: 400;
    }
  }
}

.letter {
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.sheet {
  position: relative;
  overflow-x: auto;
  border: 1px solid var(--line);
  border-radius: 12px;

  & table {
    width: 100%;
    border-spacing: 0;
    font-size: var(--mantine-font-size-sm);
  }

  & :is(th, td) {
    max-width: 180px;
    padding: 11px 12px;
    overflow: hidden;
    text-align: start;
    text-overflow: ellipsis;
    vertical-align: top;
    white-space: nowrap;
  }

  & th {
    background: var(--card);
    color: var(--muted);
    font-weight: 530;
  }

  & thead th {
    padding-block: 9px;
    font-size: var(--mantine-font-size-xs);
  }

  & tbody th {
    width: 1%;
  }

  & tbody :is(th, td) {
    border-top: 1px solid var(--line);
  }

  & :is([data-faulty], [data-remark]) {
    min-width: 170px;
    max-width: 320px;
    white-space: normal;
  }

  & :is([data-faulty], [data-action]) {
    padding: 6px 4px;
  }

  & [data-action] {
    width: 1%;
  }

  & [data-remark] {
    color: var(--danger);
  }
}

.differences {
  padding-block: 4px;
  white-space: pre-line;
}

.bar {
  position: sticky;
  bottom: calc(-1 * var(--gutter));
  z-index: 3;
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin: auto calc(-1 * var(--gutter)) calc(-1 * var(--gutter));
  padding: 12px var(--gutter);
  border-top: 1px solid var(--line);
  background: var(--surface);
}

.totals {
  display: grid;
  flex: 1 1 220px;
  align-items: center;
  min-width: 0;
  min-height: 40px;
}
