import { PAY_UNITS } from '@callmark/contract';
import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { useT } from './locale';

export function UnitSelect(props: NativeSelectProps): React.JSX.Element {
  const t = useT();
  return (
    <NativeSelect
      data={PAY_UNITS.map(value => ({ value, label: t(`units.${value}`) }))}
      {...props}
    />
  );
}
