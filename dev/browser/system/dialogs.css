[data-scheme='dark'] {
  color-scheme: dark;
}
[data-scheme='light'] {
  color-scheme: light;
}

dialog.system {
  max-width: none;
  max-height: none;
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--card);
  color: var(--text);
  font-size: 16px;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 0;
    font-size: 16px;
    font-weight: 600;
    text-align: center;
  }

  button,
  select {
    min-height: 44px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active {
      opacity: 0.6;
    }
    &:disabled {
      opacity: 0.3;
      cursor: default;
    }
    &[aria-pressed='true'] {
      background: var(--accentFill);
      color: var(--onAccent);
      font-weight: 700;
    }
  }

  header {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    gap: 12px;
    padding: 6px 20px;
    border-bottom: 1px solid var(--line);

    button {
      justify-self: start;
      color: var(--accent);
    }
    [name='confirm'] {
      justify-self: end;
      font-weight: 700;
    }
  }
}

dialog.system.alert {
  width: 272px;
  border-radius: 16px;

  h2 {
    display: grid;
    justify-items: center;
    gap: 12px;
    padding: 22px 20px;
  }
  button {
    width: 100%;
    border-top: 1px solid var(--line);
    color: var(--info);
  }
  button:first-of-type {
    font-weight: 600;
  }
}

dialog.system.sheet {
  width: 100%;
  margin-bottom: 0;
  border-radius: 20px 20px 0 0;
  background: none;
}

dialog.system.page {
  display: grid;
  grid-template-rows: auto 1fr;
  width: 100%;
  height: calc(100% - var(--inset-top));
  margin-bottom: 0;
  border-radius: 14px 14px 0 0;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.switches {
  margin: 24px 20px;
  padding: 0;
  border: 0;

  legend {
    padding: 0 0 4px;
    color: var(--muted);
    font-size: 14px;
  }
  label {
    display: flex;
    justify-content: space-between;
    padding: 14px 0;
    border-bottom: 1px solid var(--line);
  }
  input {
    width: 22px;
    height: 22px;
    margin: 0;
    accent-color: var(--accentFill);
  }
}

.picker {
  padding-bottom: var(--inset-bottom);
  background: var(--card);
  color: var(--text);
}

.calendar {
  display: grid;
  grid: 52px 28px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
  padding: 4px 6px 0;

  nav {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: auto 1fr 44px 44px;
    justify-self: stretch;
    gap: 4px;
    padding-left: 12px;
  }

  nav select {
    justify-self: start;
    field-sizing: content;
    font-weight: 600;
  }
  nav button {
    display: grid;
    place-items: center;
  }
  option {
    background: var(--card);
  }
  small {
    color: var(--muted);
  }
  > button {
    width: 44px;
    border-radius: 50%;
  }
}

.clock {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding-top: 12px;
  font-size: 22px;

  [role='group'] {
    display: grid;
    box-sizing: border-box;
    width: 84px;
    height: 264px;
    padding: 110px 0;
    overflow-y: auto;
    mask: linear-gradient(transparent, black 40% 60%, transparent);
  }

  button {
    border-radius: 12px;
  }
}
