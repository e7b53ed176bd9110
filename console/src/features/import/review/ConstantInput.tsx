import { useT } from '../locale';
import type { Review } from '../use-import';
import { useWording } from '../wording';
import { CellInput } from './CellInput';

/** The value in every row of a field that the file has no column for. */
export function ConstantInput({
  field,
  options,
  change,
}: Review & { field: string }): React.JSX.Element {
  const t = useT();
  const word = useWording();
  return (
    <CellInput
      maw={280}
      label={t('columns.everyRow', { field: word.field(field) })}
      text={options.constants[field] ?? ''}
      onCommit={text =>
        change({ constants: { ...options.constants, [field]: text } })
      }
    />
  );
}
