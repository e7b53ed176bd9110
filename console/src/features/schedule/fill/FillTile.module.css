.tile {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1px;
  max-width: 480px;
  padding: 7px 9px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: color-mix(in srgb, var(--tint) 70%, var(--surface));
  color: var(--text);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;
  text-decoration: none;

  & + & {
    margin-top: 4px;
  }

  &:hover {
    border-color: var(--tone);
  }

  &[data-tone='muted'] {
    background: var(--hover);
    color: var(--muted);
  }

  & strong {
    color: var(--tone);
    font-weight: 600;
  }
}

.heading {
  display: -webkit-box;
  overflow: hidden;
  font-weight: 600;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.line {
  display: flex;
  flex-wrap: wrap;
  gap: 1px 6px;
  justify-content: space-between;
}

.note {
  color: var(--info);
  font-weight: 560;
}

.bar {
  display: flex;
  height: 3px;
  margin-block: 4px 3px;
  overflow: hidden;
  border-radius: 2px;
  background: color-mix(in srgb, var(--tone) 22%, transparent);

  & > span {
    background: var(--tone);
  }
}
