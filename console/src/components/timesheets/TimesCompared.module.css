.frame {
  container-type: inline-size;
  padding: 4px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
}

.times {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;

  & tr + tr {
    border-top: 1px solid var(--line);
  }

  & :is(th, td) {
    height: 44px;
    padding: 4px 0;
    text-align: start;
  }

  & th {
    width: 80px;
    color: var(--muted);
    font-weight: inherit;
  }
}

.span {
  font-weight: 540;
  line-height: 1.3;

  &[data-empty] {
    color: var(--muted);
    font-weight: inherit;
  }

  & small {
    display: block;
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
  }
}

.drawing {
  width: 40%;

  @container (width < 400px) {
    display: none;
  }
}

.track {
  position: relative;
  height: 8px;
  border-radius: 4px;
  background: var(--hover);
}

.bar {
  position: absolute;
  min-width: 8px;
  height: 100%;
  border-radius: inherit;
  background: var(--tone);

  &[data-open] {
    background: linear-gradient(to right, var(--tone) 8px, transparent 70%);
  }
}

.times .hours {
  width: 68px;
  font-weight: 540;
  text-align: end;
}
