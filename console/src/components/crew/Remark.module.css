.remark {
  display: block;
  color: var(--tone, var(--muted));
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
  line-height: 1.3;
  white-space: normal;
}
