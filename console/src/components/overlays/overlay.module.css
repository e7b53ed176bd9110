.scrim {
  background: var(--scrim);
  animation: fade 160ms;

  /* The list stays readable beside its drawer. */
  &[data-faint] {
    opacity: 0.55;
  }

  /* What a signed-out person must not read. */
  &[data-opaque] {
    backdrop-filter: blur(14px);
  }
}

.dialog,
.drawer {
  --inset: 24px;

  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 14px;
  background: var(--raised);
  box-shadow: var(--floating);

  /* Any transform would make this the frame of the menus in it, and clip them. */
  transform: none !important;

  @media (width < 48em) {
    --inset: 16px;
  }
}

.dialog {
  /* What is left under the title and two rows of controls. */
  --table-height: max(240px, 90dvh - 200px);

  animation: rise 160ms ease-out;
}

.drawer {
  max-width: calc(100% - 16px);
  height: calc(100% - 16px);
  margin: 8px;
  animation: slide 180ms ease-out;

  & .header {
    border-bottom: 1px solid var(--line);
  }

  & .body {
    padding-top: 20px;
  }

  & .footer {
    border-top: 1px solid var(--line);
  }

  @media (width < 48em) {
    flex-basis: 100%;
    max-width: none;
    height: 100%;
    margin: 0;
    border-radius: 0;

    & .header {
      flex-wrap: wrap;
      row-gap: 0;
      align-items: center;
      padding-top: 6px;
    }

    & .heading {
      display: contents;
    }

    & .title {
      flex: 1;
      min-width: 0;
    }

    & .subtitle {
      order: 1;
      width: 100%;
    }
  }
}

.header {
  display: flex;
  flex: none;
  gap: 8px;
  align-items: flex-start;
  padding: 14px calc(var(--inset) - 8px) 12px var(--inset);
}

.heading {
  flex: 1;
  align-self: center;
  min-width: 0;
  padding-block: 4px;
}

.title {
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: -0.012em;
  line-height: 1.5;
}

.subtitle {
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
}

.body {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  gap: 16px;
  min-height: 0;
  padding: 2px var(--inset) var(--inset);
  overflow-y: auto;
  outline-offset: -2px;
  scroll-padding-block: 40px 96px;

  & > * {
    flex-shrink: 0;
  }
}

.footer {
  position: sticky;
  bottom: calc(-1 * var(--inset));
  z-index: 3;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: flex-end;
  margin: auto calc(-1 * var(--inset)) calc(-1 * var(--inset));
  padding: 14px var(--inset) max(16px, env(safe-area-inset-bottom));
  background: var(--raised);

  @media (width < 24em) {
    & :global(.mantine-Button-root) {
      padding-inline: 12px;
    }
  }
}

@keyframes fade {
  from {
    opacity: 0;
  }
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}

@keyframes slide {
  from {
    opacity: 0;
    translate: 32px 0;
  }
}
