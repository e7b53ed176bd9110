@page {
  margin: 14mm 12mm;
}

.sheet {
  --rule: var(--line-strong);

  padding-inline-end: 1px;
  font-size: var(--mantine-font-size-sm);

  & small {
    display: block;
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
  }

  @media print {
    --rule: #777;
  }
}

.table {
  width: 100%;
  margin-bottom: 12px;
  border-collapse: collapse;

  & tr {
    break-inside: avoid;
  }

  & :is(th, td) {
    padding: 4px 8px;
    border: 1px solid var(--rule);
    text-align: start;
  }

  & td {
    height: 36px;
  }

  & th {
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;

    &[data-column] {
      width: 10%;
    }

    &[data-column='number'] {
      width: 40px;
    }

    &[data-column='phone'] {
      width: 18%;
    }

    &[data-column='signature'] {
      width: 24%;
    }
  }

  & .shift > th {
    padding: 12px 0 6px;
    border: 0;
    font-size: var(--mantine-font-size-md);
  }
}

.approval {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 32px;
  padding-top: 44px;
  break-before: avoid;
  break-inside: avoid;

  & > span {
    padding-top: 4px;
    border-top: 1px solid var(--rule);
  }
}
