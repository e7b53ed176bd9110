.lines {
  display: grid;
  justify-items: start;
  line-height: 1.3;

  & > * {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  [data-end] > & {
    justify-items: end;
  }
}

.detail {
  color: var(--tone, var(--muted));
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
  white-space: normal;
}
