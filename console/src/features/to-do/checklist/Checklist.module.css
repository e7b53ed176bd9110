.steps {
  margin: 0;
  padding: 0;
  border: 1px solid var(--line);
  border-radius: 12px;

  & > li {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    gap: 12px 24px;
    align-items: center;
    padding: 18px 20px 18px 60px;
  }

  & > li + li {
    border-top: 1px solid var(--line);
  }
}

.mark {
  position: absolute;
  inset: 15px auto auto 18px;
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--muted-tint);
  font-size: var(--mantine-font-size-sm);
  font-weight: 620;

  [data-done] > & {
    background: var(--accent-tint);
    color: var(--accent);
  }
}

.words {
  display: grid;
  flex: 1 1 320px;
  gap: 2px;
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);

  & > strong {
    font-size: var(--mantine-font-size-md);
    font-weight: 580;
  }

  :not([data-done]) > & > strong {
    color: var(--text);
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
