.halves {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 24px 40px;
  margin-bottom: 6px;
  padding-bottom: 22px;
  border-bottom: 1px solid var(--line);

  @media (width < 48em) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 720px;
}

.frame {
  position: relative;
  overflow-x: auto;
  border: 1px solid var(--line);
  border-radius: 12px;
}

.grid {
  width: 100%;
  border-spacing: 0;

  & :is(th, td) {
    padding: 7px 3px 0;
    text-align: start;

    &:first-child {
      padding-inline-start: 10px;
    }
  }

  & > thead th {
    --width: 82px;

    width: var(--width);
    min-width: var(--width);
    height: 36px;
    padding-block: 0;
    padding-inline: 6px 0;
    background: var(--card);
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 530;
    white-space: nowrap;

    &.role {
      width: auto;
      min-width: 140px;
      padding-inline-start: 13px;
    }

    &.unit {
      --width: 96px;
    }

    &.day {
      color: var(--text);
      font-weight: 600;
    }

    &.actions {
      --width: 106px;
    }
  }

  & > tbody > tr:first-child > td {
    border-top: 1px solid var(--line);
  }

  & .beneath > td {
    padding: 0 10px 7px;
  }
}

.day input {
  font-weight: 600;
  text-align: center;
}

.noDays {
  padding-inline: 3px 24px;
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
  white-space: nowrap;
}

.actions {
  line-height: 0;
  white-space: nowrap;
}

.fault,
.summary {
  margin: 5px 3px 0;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.fault {
  display: flex;
  gap: 4px;
  align-items: baseline;
  color: var(--danger);
}

.options {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 24px;
  max-width: 1000px;
  padding: 14px 2px 8px;
}
