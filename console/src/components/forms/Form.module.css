.form {
  display: flex;
  flex-direction: column;
  gap: 16px;

  [role='dialog'] & {
    flex-grow: 1;
  }
}

.notices {
  display: grid;
  gap: 8px;
  width: 100%;
  margin-bottom: 4px;

  &:empty {
    display: none;
  }
}

.other {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-inline-end: auto;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: flex-end;
  padding-block: 14px;
  border-top: 1px solid var(--line);
  background: var(--surface);

  &[data-unsaved] {
    position: sticky;
    bottom: calc(-1 * var(--gutter));
    z-index: 3;
  }
}
