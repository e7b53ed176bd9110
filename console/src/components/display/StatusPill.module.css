.pill {
  display: inline-block;
  flex: none;
  width: fit-content;
  max-width: 100%;
  padding: 0 8px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--tint);
  color: var(--tone);
  font-size: var(--mantine-font-size-xs);
  font-weight: 560;
  line-height: 22px;
  text-overflow: ellipsis;
  vertical-align: middle;
  white-space: nowrap;
}
