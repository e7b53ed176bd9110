import { dialLink } from '@callmark/contract';
import { ActionIcon, Button, Text } from '@mantine/core';
import { Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { Initials } from '../../components/display/Initials';
import { PhoneLink } from '../../components/display/PhoneLink';
import { StatusPill } from '../../components/display/StatusPill';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import type { Column } from '../../components/table/columns';
import { fullName, useFormat } from '../../lib/format';
import classes from './LivePage.module.css';
import { useT } from './locale';
import { TONES, usePresenceWords } from './presence';
import { useQuickAction } from './quick-actions';
import type { CrewRow } from './roster';

const nameOf = ({ person }: CrewRow): string => fullName(person);

/** A table at a desk. On a phone, each person is one cell beside the buttons for a thumb. */
export function useColumns(isPhone: boolean): Column<CrewRow>[] {
  const t = useT();
  const format = useFormat();
  const words = usePresenceWords();
  const quickActionFor = useQuickAction();

  const timesOf = ({ shift }: CrewRow): string =>
    format.times(shift.callTime, shift.endTime);

  function personCell(row: CrewRow, lines: ReactNode): ReactNode {
    const name = nameOf(row);
    const photoKey = row.attendance?.checkInPhotoKey;
    const size = isPhone ? 44 : 36;
    return (
      <div className={classes.person}>
        {photoKey ? (
          <FileThumbnail
            fileKey={photoKey}
            name={t('photoOf', { name })}
            size={size}
          />
        ) : (
          <Initials name={name} size={size} />
        )}
        <div className={classes.lines}>
          <strong title={name}>{name}</strong>
          {lines}
        </div>
      </div>
    );
  }

  const statusCell = (row: CrewRow): ReactNode => (
    <StatusPill tone={TONES[row.presence]}>{words.status(row)}</StatusPill>
  );

  function remarkLine(row: CrewRow): ReactNode {
    const { text, isWarning } = words.remark(row);
    return (
      text && (
        <Text
          component="small"
          size="xs"
          c={isWarning ? 'warning' : 'dimmed'}
          title={text}
        >
          {text}
        </Text>
      )
    );
  }

  function actionsCell(row: CrewRow): ReactNode {
    const action = quickActionFor(row);
    const name = nameOf(row);
    const label = action && `${action.label}: ${name}`;
    if (!isPhone) {
      return (
        action && (
          <Button
            size="xs"
            variant="default"
            aria-label={label}
            onClick={action.run}
          >
            {action.label}
          </Button>
        )
      );
    }
    return (
      <div className={classes.buttons}>
        {action && (
          <ActionIcon variant="default" aria-label={label} onClick={action.run}>
            <action.icon size={18} />
          </ActionIcon>
        )}
        {row.person.phone && (
          <ActionIcon
            component="a"
            variant="light"
            color={row.presence === 'late' ? 'accent' : 'muted'}
            href={dialLink(row.person.phone)}
            aria-label={t('call', { name })}
          >
            <Phone size={18} />
          </ActionIcon>
        )}
      </div>
    );
  }

  const phoneCell = (row: CrewRow): ReactNode => (
    <div className={classes.person}>
      {personCell(
        row,
        <>
          <small>
            <b data-tone={TONES[row.presence]}>{words.status(row)}</b>
            {row.presence === 'late' && ` ${row.person.phone}`}
          </small>
          <small>
            {row.shift.role} · {timesOf(row)} · {row.shift.title}
          </small>
          {(row.attendance || words.remark(row).isWarning) && remarkLine(row)}
        </>,
      )}
      {actionsCell(row)}
    </div>
  );

  const atDesk = isPhone ? Infinity : 0;
  return [
    {
      id: 'name',
      header: t('common.name'),
      value: nameOf,
      cell: row =>
        isPhone
          ? phoneCell(row)
          : personCell(
              row,
              <small>
                <PhoneLink phone={row.person.phone} />
              </small>,
            ),
    },
    {
      id: 'phone',
      header: t('common.phone'),
      value: ({ person }) => person.phone,
      hideBelow: Infinity,
    },
    {
      id: 'status',
      header: t('common.status'),
      value: words.status,
      cell: statusCell,
      width: 160,
      hideBelow: atDesk,
    },
    {
      id: 'shift',
      header: t('shift'),
      value: row => `${row.shift.title}, ${row.shift.role}, ${timesOf(row)}`,
      cell: row => (
        <div className={classes.lines}>
          <span title={row.shift.title}>{row.shift.title}</span>
          <small>
            {timesOf(row)} · {row.shift.role}
          </small>
        </div>
      ),
      hideBelow: atDesk,
    },
    {
      id: 'remark',
      header: t('remarks.title'),
      value: row => words.remark(row).text,
      cell: row => <div className={classes.remark}>{remarkLine(row)}</div>,
      hideBelow: atDesk || 760,
    },
    {
      id: 'actions',
      header: t('common.more'),
      cell: actionsCell,
      width: 136,
      hideBelow: atDesk,
    },
  ];
}
