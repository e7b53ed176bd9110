.entrance {
  isolation: isolate;
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  padding: max(48px, 13dvh) 16px 32px;
  overflow: clip;
}

/* The mark stands where the app's plan has a venue, with the same rings round it. */
.mark {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: 24px;
  border: 1px solid color-mix(in srgb, var(--accent-fill) 55%, transparent);
  border-radius: 50%;
  background: var(--surface);

  &::before {
    content: '';
    position: absolute;
    z-index: -1;
    width: 1000px;
    height: 1000px;
    background:
      repeating-radial-gradient(
        transparent 0 36.5px,
        color-mix(in srgb, var(--accent) 20%, transparent) 37.25px,
        transparent 38px
      ),
      radial-gradient(
        color-mix(in srgb, var(--accent-fill) 24%, transparent),
        transparent 42%
      );
    mask: radial-gradient(#000, transparent 62%);
  }
}

.card {
  width: min(100%, 400px);
  margin-block: 24px 12px;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 12px 32px -16px var(--shadow);

  & :global(.mantine-Button-root) {
    --button-height-sm: 42px;
  }

  & :global(.mantine-Input-wrapper) {
    --input-height-sm: 44px;
  }
}

.links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 28px;
  justify-content: center;
  font-size: var(--mantine-font-size-sm);
  line-height: 44px;
}
