* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
  white-space: nowrap;

  &:active,
  &:disabled {
    opacity: 0.6;
  }
}

code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--mutedTint);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  user-select: all;
}

samp {
  display: block;
  padding-top: 8px;
  color: var(--text);
  font: inherit;
}

.icon {
  display: grid;
  padding: 8px;
  border-radius: 50%;

  &:hover {
    background: var(--control);
  }
}

.action {
  padding: 6px 14px;
  border-radius: 16px;
  background: var(--control);
  color: inherit;
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;

  &:hover {
    filter: contrast(0.88);
  }
  &.primary {
    background: var(--accentFill);
    color: var(--onAccent);
  }
}

.segments {
  display: grid;
  grid-template-columns: repeat(3, minmax(70px, auto));
  padding: 2px;
  border-radius: 10px;
  background: var(--mutedTint);
  font-size: 13px;

  button {
    padding: 4px 10px;
    border-radius: 8px;
    color: var(--muted);
    font-weight: 600;
  }

  [aria-pressed='true'] {
    background: var(--tint, light-dark(white, #4a4a4a));
    color: var(--ink, var(--text));
    box-shadow: 0 1px 2px rgb(0 0 0 / 15%);
  }
}

.group {
  padding-top: 20px;

  h2 {
    font-size: 16px;
  }
  p {
    color: var(--muted);
    font-size: 13px;
  }
  > p {
    padding-top: 4px;
  }

  ul {
    margin-top: 12px;
    border-radius: 12px;
    background: var(--card);
    list-style: none;

    &:empty::before {
      content: attr(data-empty);
      display: block;
      padding: 14px;
      color: var(--muted);
      font-size: 13px;
    }
  }
}

.row {
  display: flex;
  align-items: start;
  gap: 12px;
  margin: 0 14px;
  padding: 12px 0;

  & + & {
    border-top: 1px solid var(--line);
  }

  .body {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
    min-width: 0;
  }
  .words {
    flex: 1 1 150px;
    min-width: 0;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
  h3 {
    font-size: 14px;
    font-weight: 600;
  }

  .controls {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;

    &:empty {
      display: none;
    }
  }

  [role='switch'] {
    width: 38px;
    height: 22px;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, white 8px, transparent 9px) 0 / 22px
      no-repeat #8a8a8a;
    cursor: pointer;

    &:checked {
      background-color: var(--accentFill);
      background-position: 100%;
    }
  }
}

.step,
.attachment {
  display: grid;
  flex: none;
  place-items: center;
  font-size: 12px;
  font-weight: 700;
}

.attachment {
  width: 44px;
  height: 56px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  text-decoration: none;

  img {
    width: 44px;
    height: 56px;
    object-fit: cover;
  }
}

.step {
  width: 24px;
  height: 24px;
  border-radius: 50%;

  &[data-next='true'] {
    background: var(--text);
    color: var(--page);
  }
}

[data-tone] {
  background: var(--tint);
  color: var(--ink);
}
[data-tone='muted'] {
  --tint: var(--mutedTint);
  --ink: var(--muted);
}
[data-tone='accent'] {
  --tint: var(--accentTint);
  --ink: var(--accent);
}
[data-tone='warning'] {
  --tint: var(--warningTint);
  --ink: var(--warning);
}
[data-tone='danger'] {
  --tint: var(--dangerTint);
  --ink: var(--danger);
}
[data-tone='info'] {
  --tint: var(--infoTint);
  --ink: var(--info);
}
