import { ActionIcon, Input, NumberInput, Tooltip } from '@mantine/core';
import {
  CopyPlus,
  type LucideIcon,
  SlidersHorizontal,
  Trash2,
} from 'lucide-react';
import { type ComponentProps, type ReactNode, useState } from 'react';
import type { ApiForm } from '../../../components/forms/api-form';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { TimeInput } from '../../../components/inputs/TimeInput';
import { useFormat } from '../../../lib/format';
import { RoleInput } from '../fields/RoleInput';
import { UnitSelect } from '../fields/UnitSelect';
import { type Inputs, useLabels, usualTerms } from '../fields/values';
import { useT } from './locale';
import { type Plan, type RoleRow, spotsOn } from './plan';
import classes from './publish.module.css';
import { RoleOptions, RoleSummary } from './RoleOptions';

const COLUMNS = [
  'role',
  'from',
  'to',
  'breakMin',
  'payRate',
  'payUnit',
] as const;

interface RoleRowsProps {
  form: ApiForm<Plan>;
  row: RoleRow;
  index: number;
  isNew: boolean;
  onDuplicate: () => void;
}

/** One role of the grid. Its cells are too narrow for a sentence, so its faults go on a line beneath. */
export function RoleRows({
  form,
  row,
  index,
  isNew,
  onDuplicate,
}: RoleRowsProps): React.JSX.Element {
  const t = useT();
  const labels = useLabels();
  const format = useFormat();
  const [showsOptions, setShowsOptions] = useState(false);
  const { days, roles } = form.values;
  const path = `roles.${index}` as const;
  const inputs = (
    field: string,
    options?: { type: 'checkbox' },
  ): ReturnType<Inputs<RoleRow>> =>
    form.getInputProps(`${path}.${field}`, options);
  const named = (label: string | undefined): string =>
    t('ofRow', { label, row: index + 1 });
  const cellLabels = new Map<string, string>([
    ...COLUMNS.map(field => [field, labels[field]] as const),
    ...days.map(
      day => [`spots.${day}`, t('spotsOn', { day: format.day(day) })] as const,
    ),
  ]);
  const isOpen = showsOptions || Boolean(inputs('minimumAge').error);

  function cell(field: string): ReturnType<typeof inputs> {
    const { error, ...props } = inputs(field);
    return Object.assign(props, {
      error: Boolean(error),
      'aria-label': named(cellLabels.get(field)),
    });
  }

  function action(
    label: string,
    Icon: LucideIcon,
    props: ComponentProps<'button'>,
  ): ReactNode {
    return (
      <Tooltip label={label} withinPortal={false} floatingStrategy="fixed">
        <ActionIcon aria-label={named(label)} {...props}>
          <Icon />
        </ActionIcon>
      </Tooltip>
    );
  }

  return (
    <tbody>
      <tr>
        <td>
          <RoleInput
            autoFocus={isNew}
            {...cell('role')}
            onUsual={usual =>
              row.payRate ||
              form.replaceListItem('roles', index, {
                ...row,
                ...usualTerms(usual),
              })
            }
          />
        </td>
        <td>
          <TimeInput {...cell('from')} />
        </td>
        <td>
          <TimeInput {...cell('to')} />
        </td>
        <td>
          <NumberInput placeholder="0" {...cell('breakMin')} />
        </td>
        <td>
          <DecimalInput {...cell('payRate')} />
        </td>
        <td>
          <UnitSelect {...cell('payUnit')} />
        </td>
        {days.map(day => (
          <td key={day} className={classes.day}>
            <NumberInput
              selectAllOnFocus
              {...cell(`spots.${day}`)}
              value={spotsOn(row, day)}
            />
          </td>
        ))}
        {days.length === 0 && (
          <td>
            <div className={classes.noDays}>{t('noDays')}</div>
          </td>
        )}
        <td className={classes.actions}>
          {action(t('options'), SlidersHorizontal, {
            'aria-expanded': isOpen,
            onClick: () => setShowsOptions(!isOpen),
          })}
          {action(t('duplicate'), CopyPlus, { onClick: onDuplicate })}
          {roles.length > 1 &&
            action(t('common.remove'), Trash2, {
              onClick: () => form.removeListItem('roles', index),
            })}
        </td>
      </tr>
      <tr className={classes.beneath}>
        <td colSpan={COLUMNS.length + (days.length || 1) + 1}>
          {[...cellLabels].map(([field, label]) => {
            const { error } = inputs(field);
            return (
              error && (
                <div key={field} className={classes.fault} role="alert">
                  {label}: <Input.Error m={0}>{error}</Input.Error>
                </div>
              )
            );
          })}
          {isOpen ? (
            <RoleOptions
              label={named(t('options'))}
              inputs={inputs}
              onFocus={() => setShowsOptions(true)}
            />
          ) : (
            <RoleSummary row={row} />
          )}
        </td>
      </tr>
    </tbody>
  );
}
