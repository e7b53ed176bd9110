import { type ComponentProps, type ReactNode, useState } from 'react';
import { ListRow } from '../../components/list-items/ListRow';

interface SheetRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'onPress'
> {
  renderSheet: (close: () => void) => ReactNode;
}

/** A row that opens a sheet. */
export function SheetRow({
  renderSheet,
  ...row
}: SheetRowProps): React.JSX.Element {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}
