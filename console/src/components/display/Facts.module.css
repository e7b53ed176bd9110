.facts {
  display: grid;
  gap: 8px;
  margin: 0;
  font-size: var(--mantine-font-size-sm);

  & > div {
    display: grid;
    grid-template-columns: min(150px, 36%) minmax(0, 1fr);
    gap: 16px;
    align-items: baseline;
  }

  & dt {
    color: var(--muted);

    &::first-letter {
      text-transform: uppercase;
    }
  }

  & dd {
    margin: 0;
    white-space: pre-line;
  }
}
