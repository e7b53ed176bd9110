@import './parts.css';

:root {
  color-scheme: light dark;
  --desk: light-dark(#e9ebe9, #070807);
  background: var(--desk);
  color: var(--text);
  font:
    14px/20px 'Noto Sans',
    sans-serif;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  padding: 0 16px;
}

.frame {
  position: relative;
  flex: none;
  margin: 12px;

  iframe {
    display: block;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border: 0;
  }

  /* Painted over the corners, since Chromium clips the status bar's blend badly. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: 46px;
    box-shadow:
      0 0 0 10px #1b1b1d,
      0 0 0 12px #47484c,
      0 0 0 22px var(--desk);
    pointer-events: none;
  }
}

.panel {
  position: relative;
  display: grid;
  flex: 0 1 620px;
  grid: auto minmax(0, 1fr) / 156px minmax(0, 1fr);
  height: min(868px, 100dvh - 24px);
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: light-dark(white, #111);

  > header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 8px;
    padding: 12px 12px 12px 20px;
    border-bottom: 1px solid var(--line);
  }

  h1 {
    flex: 1;
    font-size: 17px;
    letter-spacing: -0.3px;

    &::after {
      content: ' preview';
      color: var(--muted);
      font-weight: 400;
    }
  }

  nav {
    display: flex;
    flex-direction: column;
    gap: 2px;
    padding: 4px 10px 10px;
    overflow: auto;
    border-right: 1px solid var(--line);

    small {
      padding: 16px 10px 2px;
      color: var(--muted);
      font-size: 12px;
      font-weight: 600;
    }
    span {
      margin-left: auto;
      color: var(--muted);
      font-size: 12px;
    }

    button {
      display: flex;
      flex: none;
      align-items: center;
      gap: 10px;
      padding: 8px 10px;
      border-radius: 10px;

      &:hover {
        background: var(--card);
      }
      &[aria-current='true'] {
        background: var(--accentTint);
        color: var(--accent);
        font-weight: 600;
      }
    }
  }
}

.page {
  padding: 0 18px 72px;
  overflow-y: auto;
  outline: 0;
  scrollbar-width: thin;
}

.notice {
  position: absolute;
  inset: auto 18px 16px;
  width: fit-content;
  margin-left: auto;
  padding: 10px 16px;
  border: 1px solid;
  border-radius: 12px;
  font-weight: 600;
  overflow-wrap: anywhere;
  pointer-events: none;

  &:empty {
    opacity: 0;
  }
}

.drawer-handle {
  display: none;
}

/* Too narrow for both: the app takes the window, and the panel opens over it. */
@media (width < 900px) {
  .frame {
    position: fixed;
    inset: 0;
    margin: 0;

    &::after {
      content: none;
    }

    iframe {
      width: 100%;
      height: 100%;
    }
  }

  .panel {
    position: fixed;
    inset: 0;
    grid: auto auto minmax(0, 1fr) / minmax(0, 1fr);
    height: auto;
    padding-top: 40px;
    border: 0;
    border-radius: 0;

    [data-drawer-open='false'] > & {
      display: none;
    }
    h1::after {
      content: none;
    }

    nav {
      flex-direction: row;
      padding: 8px 10px 0;
      border: 0;

      small,
      span {
        display: none;
      }
    }
  }

  .drawer-handle {
    position: fixed;
    top: 9px;
    display: block;
    padding: 5px 24px;
    border-radius: 16px;
    background: var(--control);
    font-size: 13px;
    font-weight: 600;
  }
}
