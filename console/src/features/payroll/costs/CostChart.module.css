.chart {
  container-type: inline-size;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
  print-color-adjust: exact;
}

.name,
.bar > i {
  --fill: var(--mantine-color-accent-6);

  &[data-part='expenses'] {
    --fill: var(--mantine-color-info-6);
  }

  &[data-part='held'] {
    --fill: var(--mantine-color-warning-6);
  }
}

.name::before {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 2px;
  background: var(--fill);
  content: '';
}

.legend {
  display: flex;
  gap: 16px;
  justify-content: flex-end;
}

.plot {
  position: relative;
  display: flex;
  margin-block: 14px 26px;
}

.tick {
  position: absolute;
  font-size: inherit;

  & > span {
    position: absolute;
  }
}

.bar {
  position: relative;

  &:hover {
    background: var(--muted-tint);
  }

  & > * {
    position: absolute;
  }

  & > i {
    background: var(--fill);
  }

  &[data-named='false'] > .label {
    display: none;
  }
}

.chart[data-ranking='false'] {
  & .plot {
    height: 200px;
    margin-left: 64px;
  }

  & .tick {
    inset: auto 0 var(--from);
    border-top: 1px solid var(--line);

    & > span {
      right: calc(100% + 10px);
      translate: 0 -50%;
    }
  }

  & .bar {
    flex: 1;

    & > i {
      inset: auto max(15%, 50% - 22px) var(--from);
      height: var(--size);
    }
  }

  & .label {
    top: calc(100% + 8px);
    left: 50%;
    translate: -50%;
  }

  @container (width < 40em) {
    & .bar:not(:nth-child(3n + 1 of [data-named='true'])) > .label {
      display: none;
    }
  }
}

.chart[data-ranking='true'] {
  & .plot {
    --names: min(220px, 38cqw);

    flex-direction: column;
    margin-inline: var(--names) 24px;
  }

  & .tick {
    inset: 0 auto 0 var(--from);
    border-left: 1px solid var(--line);

    & > span {
      top: calc(100% + 8px);
      translate: -50%;
    }
  }

  & .bar {
    height: 30px;
    line-height: 30px;

    & > i {
      inset: 6px auto 6px var(--from);
      width: var(--size);
    }
  }

  & .label {
    right: calc(100% + 10px);
    max-width: calc(var(--names) - 10px);
    overflow: hidden;
    text-overflow: ellipsis;
  }

  @container (width < 40em) {
    & .tick:nth-child(even) > span {
      display: none;
    }
  }
}

.figures {
  padding: 8px 12px;
  background: var(--surface);
  box-shadow: var(--floating);
  color: var(--text);
  font-variant-numeric: tabular-nums;

  & > strong {
    font-weight: 600;
  }

  & > div {
    display: flex;
    gap: 24px;
    justify-content: space-between;
  }
}
