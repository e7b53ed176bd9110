.overlay {
  background: var(--scrim);
  backdrop-filter: none;
}

.content {
  border-radius: 14px;
  background: var(--raised);
  box-shadow: var(--floating);
}

.search input {
  font-size: 1rem;
}

.actionsGroup::before {
  padding-inline: 12px;
  font-weight: 530;
  text-transform: none;
}

.action {
  min-height: 40px;
  padding-inline: 12px;
  border-radius: 8px;
  color: var(--text);
  font-size: var(--mantine-font-size-md);

  &:hover {
    background: var(--hover);
  }

  &[data-selected] {
    background: var(--muted-tint);
  }
}

.actionSection,
.actionDescription {
  color: var(--muted);
  opacity: 1;
}
