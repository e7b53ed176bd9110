.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 1em;
  height: 1em;
  border-radius: 50%;
  background: var(--control);
  color: var(--text);

  &::before {
    content: attr(data-initials);
    font-size: 0.38em;
    font-weight: 600;
    line-height: 1;
  }
}
