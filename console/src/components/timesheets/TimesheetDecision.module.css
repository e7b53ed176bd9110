.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 24px 32px;
  align-items: start;
  margin-block: 4px 8px;
}

.fields {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 12px;
}

.outcome {
  display: grid;
  align-content: end;
  line-height: 1.3;

  & strong {
    font-variant-numeric: tabular-nums;
    font-weight: 620;
  }
}

.list {
  display: grid;
  gap: 14px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.clocking {
  display: flex;
  gap: 12px;
}

.noPhoto {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 8px;
  background: var(--hover);
  color: var(--muted);
}

.words {
  display: flex;
  flex-direction: column;
  gap: 1px;
  align-items: flex-start;
  min-width: 0;
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;

  & strong {
    font-weight: 560;
  }

  & q {
    margin-top: 2px;
    white-space: pre-line;
  }
}
