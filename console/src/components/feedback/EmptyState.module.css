.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  margin: auto;
  padding: 56px 24px 48px;
  text-align: center;
}

/* The rings of a check-in radius, as on the app's plan of a venue. */
.rings {
  position: relative;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-bottom: 36px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--tone);

  &::before,
  &::after {
    content: '';
    position: absolute;
    inset: -11px;
    border: 1px solid var(--tone);
    border-radius: 50%;
    opacity: 0.24;
  }

  &::after {
    inset: -23px;
    opacity: 0.1;
  }
}

.title {
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}

.detail {
  max-width: 46ch;
  margin: 4px 0 0;
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
  text-wrap: balance;
}

.action {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  justify-content: center;
  margin-top: 16px;
}
