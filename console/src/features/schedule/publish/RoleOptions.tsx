import { Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../../api';
import { inOneLine } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { SettingsSelect } from '../fields/SettingsSelect';
import { RequirementFields } from '../fields/RequirementFields';
import type { Inputs } from '../fields/values';
import { useT } from './locale';
import type { RoleRow } from './plan';
import classes from './publish.module.css';

interface RoleOptionsProps {
  label: string;
  inputs: Inputs<RoleRow>;
  onFocus: () => void;
}

export function RoleOptions({
  label,
  inputs,
  onFocus,
}: RoleOptionsProps): React.JSX.Element {
  const t = useT();
  return (
    <div
      className={classes.options}
      role="group"
      aria-label={label}
      onFocus={onFocus}
    >
      <div className={classes.column}>
        <RequirementFields inputs={inputs} />
      </div>
      <div className={classes.column}>
        <Textarea
          minRows={1}
          label={t('roleBrief')}
          description={t('roleBriefHint')}
          {...inputs('brief')}
        />
        <SettingsSelect
          endpoint={api.listForms}
          label={t('roleForms')}
          {...inputs('formIds')}
        />
      </div>
    </div>
  );
}

/** The same in one line, while they are folded away. */
export function RoleSummary({ row }: { row: RoleRow }): ReactNode {
  const t = useT();
  const { data: known = [] } = useAll(api.listQualifications, {});
  const summary = inOneLine(
    ...known
      .filter(({ id }) => row.qualificationIds.includes(id))
      .map(({ name }) => name),
    Boolean(row.minimumAge) && t('age', { age: row.minimumAge }),
    row.autoBook && t('autoBooked'),
    row.brief && t('hasNotes'),
    row.formIds.length > 0 && t('forms', { count: row.formIds.length }),
  );
  return summary && <div className={classes.summary}>{summary}</div>;
}
