/* Mantine's controls in Callmark's look: pill buttons, filled fields and quiet menus. */

.mantine-Button-root {
  --button-height-xs: 28px;
  --button-height-sm: 34px;
  --button-height-md: 44px;
  --button-padding-x-xs: 12px;
  --button-padding-x-sm: 16px;

  flex-shrink: 0;
  font-weight: 560;

  &[data-variant='light']:hover:enabled {
    border-color: currentcolor;
  }
}

.mantine-Button-section[data-position='left'] {
  margin-inline-end: 6px;
}

.mantine-Input-wrapper[data-variant='filled'] {
  --input-bg: var(--field);
  --input-bd-focus: var(--accent);
  --input-color: var(--text);
  --input-placeholder-color: var(--muted);
  --input-section-color: var(--muted);
  --input-margin-top: 0;
  --input-margin-bottom: 0;

  & > .mantine-Input-input:focus-within {
    outline: none;
    box-shadow: 0 0 0 3px color-mix(in srgb, var(--input-bd) 20%, transparent);
  }
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

.mantine-Textarea-input {
  padding-block: calc((var(--input-height) - 1lh) / 2 - 1px);
}

.mantine-InputWrapper-label {
  margin-bottom: 5px;
  font-weight: 530;
}

:is(.mantine-InputWrapper-description, .mantine-InputWrapper-error) {
  margin-top: 5px;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

:is(.mantine-Checkbox-label, .mantine-Radio-label, .mantine-Switch-label) {
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(
  :checked,
  [data-indeterminate],
  :disabled
) {
  border-color: light-dark(#8a8a8a, #7a7a7a);
  background: transparent;
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: light-dark(#b4b4b4, #4a4a4a);
}

.mantine-Pill-root {
  background: var(--control);
  color: var(--text);
}

.mantine-SegmentedControl-root {
  padding: 3px;
  background: var(--field);
}

.mantine-SegmentedControl-indicator {
  background: light-dark(var(--surface), var(--line-strong));
  box-shadow: 0 1px 2px var(--shadow);
}

.mantine-SegmentedControl-label {
  padding: 4px 12px;
  color: var(--muted);
  font-weight: 530;
  line-height: 20px;

  &[data-active] {
    color: var(--text);
  }
}

.mantine-Tabs-root {
  --tab-border-color: var(--line);
}

.mantine-Tabs-tab {
  color: var(--muted);
  font-weight: 530;

  &[data-active] {
    color: var(--text);
  }
}

:is(.mantine-Popover-dropdown, .mantine-Menu-dropdown) {
  border: 0;
  border-radius: 10px;
  background: light-dark(var(--raised), var(--field));
  box-shadow: var(--floating);
}

.mantine-Menu-item {
  min-height: 32px;
  border-radius: 6px;

  &[data-tone] {
    --menu-item-color: var(--tone);
  }

  &:is(:hover, :focus) {
    outline: none;
    background: var(--hover);
  }
}

.mantine-Menu-itemSection {
  color: var(--menu-item-color, var(--muted));
}

.mantine-Tooltip-tooltip {
  font-size: var(--mantine-font-size-xs);
  line-height: var(--mantine-line-height-xs);
}

.mantine-Skeleton-root::before {
  background: none;
}

.mantine-Skeleton-root::after {
  background: var(--muted-tint);
}

.mantine-Notification-root {
  padding: 10px 10px 10px 12px;
  border-radius: 12px;
  background: light-dark(var(--raised), var(--field));
  box-shadow: var(--floating);
}

.mantine-Notification-icon {
  width: 20px;
  height: 20px;
  margin-inline-end: 10px;
  background: none;
  color: var(--notification-color);
}

.mantine-Notification-description {
  color: var(--text);
  font-weight: 500;
}

/* A thumb needs 44 px, and Safari zooms in on a field whose text is under 16 px. */
@media (width < 48em) {
  .mantine-Button-root {
    --button-height-xs: 44px;
    --button-height-sm: 44px;
  }

  :is(.mantine-ActionIcon-root, .mantine-Menu-item) {
    min-width: 44px;
    min-height: 44px;
  }

  .mantine-Input-wrapper {
    --input-height-sm: 44px;
    --_input-fz: 16px;
  }

  .mantine-SegmentedControl-label {
    line-height: 30px;
  }

  .mantine-Tabs-list {
    flex-wrap: nowrap;
    overflow-x: auto;
    box-shadow: inset 0 -2px var(--line);
    scrollbar-width: none;
  }

  .mantine-Tabs-tab {
    min-height: 44px;
    outline-offset: -2px;
  }
}
