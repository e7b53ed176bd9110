import { TextInput } from '@mantine/core';
import { FieldRow } from '../../../components/layout/FieldRow';
import { useT } from './locale';
import type { Inputs } from './values';

export type EventValues = Record<'name' | 'client' | 'reference', string>;

export function EventFields({
  inputs,
}: {
  inputs: Inputs<EventValues>;
}): React.JSX.Element {
  const t = useT();
  return (
    <>
      <TextInput data-autofocus autoComplete="off" {...inputs('name')} />
      <FieldRow>
        <TextInput description={t('private')} {...inputs('client')} />
        <TextInput description={t('private')} {...inputs('reference')} />
      </FieldRow>
    </>
  );
}
