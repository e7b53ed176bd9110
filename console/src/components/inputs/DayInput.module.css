.day {
  font-variant-numeric: tabular-nums;

  &:not([data-selected], :disabled) {
    color: var(--text);

    &[data-outside] {
      color: var(--muted);
      opacity: 1;
    }

    &[aria-current] {
      color: var(--accent);
      font-weight: 700;
      box-shadow: inset 0 0 0 1px var(--accent);
    }
  }

  &[data-selected] {
    color: var(--on-accent);
    font-weight: 600;
    opacity: 1;
  }
}
