import { Button, VisuallyHidden } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import type { ApiForm } from '../../../components/forms/api-form';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { useLabels } from '../fields/values';
import { useT } from './locale';
import { newRow, type Plan, type RoleRow } from './plan';
import classes from './publish.module.css';
import { RoleRows } from './RoleRows';

export function RolesGrid({
  form,
}: {
  form: ApiForm<Plan>;
}): React.JSX.Element {
  const t = useT();
  const labels = useLabels();
  const format = useFormat();
  const { currency } = useSession().agency;
  const [added, setAdded] = useState<string>();
  const { days, roles } = form.values;

  function add(like: Partial<RoleRow>, index?: number): void {
    const row = newRow(like);
    setAdded(row.key);
    form.insertListItem('roles', row, index);
  }

  function addAtSameTimes(): void {
    const { from, to, breakMin } = roles.at(-1) ?? newRow();
    add({ from, to, breakMin });
  }

  return (
    <>
      <div className={classes.frame}>
        <table className={classes.grid} aria-label={t('roles')}>
          <thead>
            <tr>
              <th className={classes.role}>{labels.role}</th>
              <th>{labels.from}</th>
              <th>{labels.to}</th>
              <th>{t('break')}</th>
              <th>{t('rate', { currency })}</th>
              <th className={classes.unit}>{labels.payUnit}</th>
              {days.map(day => (
                <th key={day} className={classes.day}>
                  {format.day(day)}
                </th>
              ))}
              {days.length === 0 && <th>{labels.spots}</th>}
              <th className={classes.actions}>
                <VisuallyHidden>{t('actions')}</VisuallyHidden>
              </th>
            </tr>
          </thead>
          {roles.map((row, index) => (
            <RoleRows
              key={row.key}
              form={form}
              row={row}
              index={index}
              isNew={row.key === added}
              onDuplicate={() => add(row, index + 1)}
            />
          ))}
        </table>
      </div>
      <Button
        variant="default"
        mr="auto"
        leftSection={<Plus />}
        onClick={addAtSameTimes}
      >
        {t('addRole')}
      </Button>
    </>
  );
}
