import { Stack } from '@mantine/core';
import type { Column } from './columns';

/** For a phone: the cells of the columns that never hide, one above another in the first. The export keeps every column. */
export function stacked<Row>(columns: Column<Row>[]): Column<Row>[] {
  const cell = (row: Row): React.JSX.Element => (
    <Stack gap={6} py={6} fw={400}>
      {columns
        .filter(({ hideBelow }) => !hideBelow)
        .map(column => (
          <div key={column.id}>{column.cell?.(row)}</div>
        ))}
    </Stack>
  );
  return columns.map((column, index) =>
    index === 0 ? { ...column, cell } : { ...column, hideBelow: Infinity },
  );
}
