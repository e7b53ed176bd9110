/* It shows only after a moment, so that a quick answer causes no flicker. */
.lines {
  display: grid;
  gap: 28px;
  width: 100%;
  padding: 24px 16px;
  animation: appear 200ms 150ms backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
