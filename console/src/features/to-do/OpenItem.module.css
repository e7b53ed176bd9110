.pane {
  --inset: 20px;

  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  outline: none;
  background: var(--raised);
}

.header {
  display: flex;
  gap: 2px;
  align-items: flex-start;
  padding: 14px 12px 12px var(--inset);
  border-bottom: 1px solid var(--line);

  & > :first-child {
    flex: 1;
    min-width: 0;
  }
}

.subtitle {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  align-items: center;
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);

  & > a {
    line-height: 24px;
  }

  @media (width < 48em) {
    margin-block: -14px -6px;

    & > a {
      line-height: 44px;
    }
  }
}

.body {
  composes: body from '../../components/overlays/overlay.module.css';

  &:not(:empty) {
    padding-top: var(--inset);
  }

  & > div:last-child:has(> button) {
    border-top: 1px solid var(--line);
  }
}

/* A form's buttons stay at the foot of the pane, as the other items' do. */
.body > form {
  flex-grow: 1;

  & > div:last-child {
    position: sticky;
    bottom: calc(-1 * var(--inset));
    z-index: 3;
    margin: auto calc(-1 * var(--inset)) calc(-1 * var(--inset));
    padding: 14px var(--inset) 16px;
    background: var(--raised);
  }
}

.body :is([aria-keyshortcuts], [type='submit']) > :last-child::after {
  content: var(--shortcut) / '';
  width: 17px;
  margin-inline: 8px -4px;
  border-radius: 5px;
  box-shadow: inset 0 0 0 1px color-mix(in srgb, currentcolor 30%, transparent);
  font-size: 10px;
  line-height: 17px;
}

.pane :is([aria-keyshortcuts='A'], [type='submit']) {
  --shortcut: 'A';
}

.pane [aria-keyshortcuts='D'] {
  --shortcut: 'D';
}
