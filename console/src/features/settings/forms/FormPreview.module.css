.figure {
  max-width: 320px;
  margin: 0 auto;

  & > figcaption {
    margin-top: 10px;
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    text-align: center;
  }
}

.phone {
  display: flex;
  flex-direction: column;
  height: clamp(420px, 100dvh - 230px, 640px);
  overflow: hidden;
  border: 6px solid var(--control);
  border-radius: 36px;
  background: light-dark(var(--surface), var(--frame));
  font-size: var(--mantine-font-size-sm);
}

.title {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 22px 16px 10px 12px;
  font-size: 0.9375rem;
  font-weight: 620;

  & > span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.questions {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 8px 16px;
  overflow-y: auto;
  outline-offset: -2px;
}

.question {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  overflow-wrap: anywhere;
}

.label {
  display: flex;
  gap: 8px;
  align-items: baseline;
  justify-content: space-between;

  & > b {
    font-weight: 600;
  }

  & > small {
    flex: none;
    color: var(--muted);
  }
}

.field,
.photo,
.pair > span {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 40px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--field);

  & > svg {
    color: var(--muted);
  }
}

.photo {
  flex-direction: column;
  gap: 4px;
  padding-block: 18px;
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  & > span {
    justify-content: center;
    border-radius: 999px;
  }
}

.submit {
  margin: 10px 16px 18px;
  border-radius: 999px;
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 600;
  line-height: 42px;
  text-align: center;
}
