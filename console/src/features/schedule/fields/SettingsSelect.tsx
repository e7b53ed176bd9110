import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import type { api } from '../../../api';
import { useAll } from '../../../lib/list';
import { useT } from './locale';
import { optionsOf } from './options';

interface SettingsSelectProps extends MultiSelectProps {
  endpoint: typeof api.listForms | typeof api.listQualifications;
}

/** Chooses among the agency's forms or qualifications. */
export function SettingsSelect({
  endpoint,
  value = [],
  placeholder,
  ...props
}: SettingsSelectProps): React.JSX.Element {
  const t = useT();
  const { data } = useAll(
    endpoint,
    {},
    { dependsOn: ['forms', 'qualifications'] },
  );
  return (
    <MultiSelect
      {...props}
      searchable
      nothingFoundMessage={t('inSettings')}
      placeholder={
        value.length > 0 ? undefined : (placeholder ?? t('common.none'))
      }
      data={optionsOf(data)}
      // Until their names have come, the chosen ones would show as ids.
      readOnly={!data}
      value={data ? value : []}
    />
  );
}
