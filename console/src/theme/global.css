@import '@mantine/core/styles.layer.css';
@import '@mantine/dates/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import '@mantine/spotlight/styles.layer.css';
@import './controls.css' layer(theme);

:root {
  --gutter: 28px;
  --floating: 0 0 0 1px var(--line-strong), 0 12px 32px -4px var(--shadow);

  @media (width < 75em) {
    --gutter: 20px;
  }

  @media (width < 48em) {
    --gutter: 16px;
  }
}

/* The build rewrites `light-dark()` for older browsers, and needs these spelled out to do so. */
:root[data-mantine-color-scheme='light'] {
  color-scheme: light;
}

:root[data-mantine-color-scheme='dark'] {
  color-scheme: dark;
}

body {
  background: var(--frame);
  letter-spacing: -0.006em;
  overflow-wrap: break-word;
  text-wrap-style: pretty;
}

* {
  scrollbar-width: thin;
  scrollbar-color: var(--line-strong) transparent;
}

@layer theme {
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }

  :is(
    input:not([type='checkbox'], [type='radio']),
    textarea,
    [role='dialog'],
    main
  ):focus-visible {
    outline: none;
  }

  ::selection {
    background: color-mix(in srgb, var(--accent-fill) 35%, transparent);
  }

  h1 {
    letter-spacing: -0.02em;
  }

  .lucide {
    flex: none;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 0s !important;
    transition-duration: 0s !important;
  }
}

@media print {
  /* Paper is white in either theme. */
  body {
    --text: #000;
    --muted: #444;
    --line: #bbb;
    --surface: #fff;
    --card: #fff;

    background: none;
    color: var(--text);
  }

  [data-screen-only] {
    display: none !important;
  }
}

/* An element with a tone may use `--tone` for text and `--tint` behind it. */
[data-tone='muted'] {
  --tone: var(--muted);
  --tint: var(--muted-tint);
}
[data-tone='accent'] {
  --tone: var(--accent);
  --tint: var(--accent-tint);
}
[data-tone='warning'] {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}
[data-tone='danger'] {
  --tone: var(--danger);
  --tint: var(--danger-tint);
}
[data-tone='info'] {
  --tone: var(--info);
  --tint: var(--info-tint);
}
