.frame {
  display: grid;
  grid-template: minmax(0, 1fr) / 224px minmax(0, 1fr);
  height: 100dvh;
}

.main {
  display: flex;
  flex-direction: column;
  margin: 8px 8px 8px 0;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 3px -1px var(--shadow);
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 16px 12px 10px;
  font-size: var(--mantine-font-size-sm);

  & > button {
    border: 0;
    cursor: pointer;
    text-align: start;
  }
}

.skip {
  position: fixed;
  top: 12px;
  z-index: 300;
  padding: 10px 16px;
  border-radius: 999px;
  background: var(--accent-fill);
  color: var(--on-accent);

  &:not(:focus) {
    top: -80px;
  }
}

.agency {
  display: flex;
  gap: 9px;
  align-items: center;
  min-width: 0;
  height: 44px;
  padding-inline: 5px;
  font-size: var(--mantine-font-size-md);
  font-weight: 620;
  letter-spacing: -0.012em;

  & > span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.search,
.page,
.clock {
  display: flex;
  flex: none;
  gap: 10px;
  align-items: center;
  min-height: 34px;
  padding-inline: 10px;
  border-radius: 8px;
  color: var(--muted);
}

.search {
  margin-block: 2px 8px;
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--line);

  & > kbd {
    margin-inline-start: auto;
    font: inherit;
    font-size: 11px;
  }

  &:hover {
    color: var(--text);
  }
}

.pages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  overflow: hidden auto;
}

.page {
  position: relative;
  font-size: 0.84rem;
  font-weight: 530;
  text-decoration: none;
  outline-offset: -2px;

  &:hover {
    background: var(--hover);
    color: var(--text);
  }

  &[aria-current] {
    background: light-dark(var(--muted-tint), var(--field));
    color: var(--text);

    & > svg {
      color: var(--accent);
    }
  }
}

.count {
  min-width: 20px;
  margin-inline-start: auto;
  padding-inline: 6px;
  border-radius: 999px;
  background: var(--accent-fill);
  color: var(--on-accent);
  font-size: 11px;
  font-weight: 650;
  line-height: 18px;
  text-align: center;
}

.clock {
  font-size: var(--mantine-font-size-xs);

  & > span {
    flex: 1;
  }
}

.account {
  display: flex;
  flex: none;
  gap: 4px;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 4px 8px;
  border-radius: 8px;
  background: none;
  color: inherit;

  & > svg {
    color: var(--muted);
  }

  &:hover {
    background: var(--hover);
  }
}

.offline {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  padding: 7px 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: var(--mantine-font-size-xs);
  font-weight: 540;
}

@media (width < 75em) {
  .frame {
    grid-template-columns: 76px minmax(0, 1fr);
  }

  .sidebar {
    align-items: center;
    padding-inline: 4px;
  }

  :is(.search, .clock) > :is(span, kbd),
  .account > svg,
  .account > span > :last-child {
    display: none;
  }

  .search {
    justify-content: center;
    width: 44px;
    height: 44px;
    margin: 0;
    background: none;
    box-shadow: none;

    & > svg {
      scale: 1.125;
    }
  }

  .pages {
    align-self: stretch;
  }

  .page {
    flex-direction: column;
    gap: 2px;
    padding: 6px 0;
    font-size: 11px;

    &:hover,
    &[aria-current] {
      background: none;
    }

    & > svg {
      width: 44px;
      height: 28px;
      padding: 5px 13px;
      border-radius: 14px;
      overflow: visible;
    }

    &[aria-current] > svg {
      background: var(--accent-tint);
    }
  }

  .count {
    position: absolute;
    top: 1px;
    left: calc(50% + 5px);
    min-width: 16px;
    padding-inline: 4px;
    font-size: 10px;
    line-height: 16px;
  }

  .clock {
    gap: 4px;
    padding: 0;
  }
}

@media (48em <= width < 75em) {
  .agency > span {
    display: none;
  }
}

@media (width < 48em) {
  .frame {
    --tab-bar: calc(58px + env(safe-area-inset-bottom));

    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
    padding-bottom: var(--tab-bar);
  }

  .sidebar {
    flex-direction: row;
    padding: 2px 8px 2px 11px;
  }

  .agency {
    flex: 1;
  }

  .pages {
    position: fixed;
    inset: auto 0 0;
    flex-direction: row;
    gap: 0;
    height: var(--tab-bar);
    padding-inline: 4px;
  }

  .page {
    flex: 1 1 auto;
    font-size: 10px;
  }

  .main {
    margin: 0;
    border-width: 1px 0;
    border-radius: 0;
    box-shadow: none;
  }
}

@media print {
  .frame,
  .main {
    display: contents;
  }
}
