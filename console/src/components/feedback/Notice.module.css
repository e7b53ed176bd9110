.notice {
  display: flex;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--tint);
  font-size: var(--mantine-font-size-sm);

  &[data-tone='muted'] {
    background: var(--hover);
  }

  & > svg {
    margin-top: 1px;
    color: var(--tone);
  }
}

.words {
  flex: 1;
  min-width: 0;

  & > strong {
    display: block;
    font-weight: 600;
  }
}

.notice:has(> .action) {
  flex-wrap: wrap;
  align-items: center;

  & > .words {
    flex-basis: 220px;
  }
}

.action {
  --field: var(--surface);

  max-width: 100%;
}
