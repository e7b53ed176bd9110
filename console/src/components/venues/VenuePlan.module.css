.plan {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  height: 240px;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  background:
    repeating-radial-gradient(
      transparent 0 30.5px,
      color-mix(in srgb, var(--tone) 13%, transparent) 31.25px,
      transparent 32px
    ),
    radial-gradient(circle, var(--tint), var(--card) 75%);
  background-position: center;
  background-size:
    900px 900px,
    auto;
  font-size: var(--mantine-font-size-xs);
}

.ring {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  border: 1.5px solid var(--tone);
  border-radius: 50%;
  background: color-mix(in srgb, var(--tone) 12%, var(--tint));
  transition: width 200ms;

  /* The dial's ticks. */
  &::before {
    content: '';
    position: absolute;
    inset: -20px;
    background: repeating-conic-gradient(
      var(--tone) 0 0.3deg,
      transparent 0.9deg 4.5deg,
      var(--tone) 5deg
    );
    mask: radial-gradient(
      closest-side,
      transparent calc(100% - 7px),
      #000 calc(100% - 6px) calc(100% - 1px),
      transparent
    );
    opacity: 0.4;
  }

  & > svg {
    margin-bottom: 24px;
    color: var(--tone);
    fill: var(--surface);
  }

  & > span {
    position: absolute;
    bottom: 13%;
    font-weight: 600;
  }
}

.legend {
  position: absolute;
  inset: auto 12px 8px;
  display: flex;
  justify-content: space-between;
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}
