import { Textarea, TextInput } from '@mantine/core';
import { api } from '../../../api';
import { FieldRow } from '../../../components/layout/FieldRow';
import { useT } from './locale';
import { SettingsSelect } from './SettingsSelect';
import type { Details, Inputs } from './values';

interface BriefingFieldsProps {
  inputs: Inputs<Details>;
  /** When many shifts are edited: the fields that are blank because they differ. */
  differing?: (keyof Details)[];
}

export function BriefingFields({
  inputs,
  differing = [],
}: BriefingFieldsProps): React.JSX.Element {
  const t = useT();
  const propsOf = (field: keyof Details): object => ({
    ...inputs(field),
    ...(differing.includes(field) && { placeholder: t('differs') }),
  });
  return (
    <>
      <Textarea
        minRows={3}
        description={t('briefHint')}
        {...propsOf('brief')}
      />
      <FieldRow>
        <TextInput autoComplete="off" {...propsOf('contactName')} />
        <TextInput type="tel" autoComplete="off" {...propsOf('contactPhone')} />
      </FieldRow>
      <TextInput
        type="url"
        placeholder="https://chat.whatsapp.com/…"
        description={t('bookedOnly')}
        {...propsOf('whatsappLink')}
      />
      <SettingsSelect endpoint={api.listForms} {...propsOf('formIds')} />
    </>
  );
}
