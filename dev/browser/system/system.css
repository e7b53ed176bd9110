@import './dialogs.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  background: var(--page);
}

/* A phone this short has a home button and no notch. */
@media (height < 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .bars::after {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  font-family: 'Noto Sans', sans-serif !important;
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this answers whatever measures them. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone selects only text that is `selectable`, and a tap places no caret. */
body {
  user-select: none;
}

/*
 * A phone keeps the layout of a covered screen and of a hidden tab. The navigators hide them with
 * `display: none`, which would lay them out afresh on each return, and tell their lists that they have no size.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1; display: none'] {
  display: flex !important;
}

/* For a tab it is set one level down, which spares its contents a change of style. */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1; display: none'] > [aria-hidden='true'] {
  content-visibility: hidden;
}

/* A TextInput. TextSize enlarges the rest. */
body:has(> #root > [data-large-text='true']) :is(input, textarea)[dir='auto'] {
  font-size: 32px;
}

/* A phone draws no focus ring until a keyboard moves the focus. */
body:not([data-tabbing]) :focus-visible {
  outline: none;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: grid;
  grid: var(--inset-top) / 1fr auto auto;
  align-items: center;
  gap: 7px;
  padding: 2px 28px 0 36px;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;

  &::before {
    content: attr(data-time);
    font-size: 15px;
    font-weight: 600;
  }

  &::after {
    content: '';
    position: absolute;
    inset: auto calc(50% - 67px) 8px;
    height: 5px;
    border-radius: 3px;
    background: white;
  }
}

.cover {
  position: fixed;
  inset: 0;
  z-index: 99999;
  border: 0;
  background: var(--scrim);
  backdrop-filter: blur(28px);
  color: white;
  font-size: 17px;
  font-weight: 600;
  cursor: pointer;
}
