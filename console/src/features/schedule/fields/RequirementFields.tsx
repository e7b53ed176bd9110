import { Checkbox, NumberInput } from '@mantine/core';
import { api } from '../../../api';
import { FieldRow } from '../../../components/layout/FieldRow';
import { useLabels, type Inputs, type Job } from './values';
import { useT } from './locale';
import { SettingsSelect } from './SettingsSelect';

export function RequirementFields({
  inputs,
}: {
  inputs: Inputs<Job>;
}): React.JSX.Element {
  const t = useT();
  const labels = useLabels();
  return (
    <>
      <FieldRow>
        <SettingsSelect
          endpoint={api.listQualifications}
          label={labels.qualificationIds}
          {...inputs('qualificationIds')}
        />
        <NumberInput
          label={labels.minimumAge}
          placeholder={t('common.none')}
          {...inputs('minimumAge')}
        />
      </FieldRow>
      <Checkbox
        label={labels.autoBook}
        description={t('autoBookHint')}
        {...inputs('autoBook', { type: 'checkbox' })}
      />
    </>
  );
}
