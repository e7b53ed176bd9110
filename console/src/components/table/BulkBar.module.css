.bar {
  position: fixed;
  inset: auto 12px calc(var(--tab-bar, 0px) + 24px);
  z-index: 100;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  width: fit-content;
  margin-inline: auto;
  padding: 7px;
  border-radius: 26px;
  background: light-dark(var(--raised), var(--field));
  box-shadow: var(--floating);
  animation: rise 160ms ease-out;
}

.count {
  margin-inline-end: 10px;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}
