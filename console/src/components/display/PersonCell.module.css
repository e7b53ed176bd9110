.person {
  display: flex;
  gap: 10px;
  align-items: center;
  min-width: 0;

  /* The name needs the room that its initials would take. */
  @media (width < 48em) {
    td & > :first-child {
      display: none;
    }
  }
}

.lines {
  display: grid;
  line-height: 1.3;

  & > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.name {
  font-size: var(--mantine-font-size-sm);
  font-weight: 540;
}

.detail {
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
}
