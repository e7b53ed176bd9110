import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Initials } from '../../components/display/Initials';
import { PhoneLink } from '../../components/display/PhoneLink';
import { StatusPill } from '../../components/display/StatusPill';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import type { Column } from '../../components/table/columns';
import { fullName, inOneLine } from '../../lib/format';
import classes from './LivePage.module.css';
import { useT } from './locale';
import { TONES, usePresenceWords } from './presence';
import type { CrewRow } from './roster';
import { DeskButtons, ThumbButtons } from './RowButtons';

const nameOf = ({ person }: CrewRow): string => fullName(person);

/** A table at a desk. On a phone, each person is one cell beside the buttons for a thumb. */
export function useColumns(isPhone: boolean): Column<CrewRow>[] {
  const t = useT();
  const words = usePresenceWords();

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

  function shiftCell({ shift }: CrewRow): ReactNode {
    const name = inOneLine(shift.role, shift.title);
    return (
      <div className={classes.lines}>
        <span title={name}>{name}</span>
        <small>{shift.times}</small>
      </div>
    );
  }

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
            {row.shift.role} · {row.shift.times} · {row.shift.title}
          </small>
          {(row.attendance || words.remark(row).isWarning) && remarkLine(row)}
        </>,
      )}
      <ThumbButtons row={row} />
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
      width: 144,
      hideBelow: atDesk,
    },
    {
      id: 'shift',
      header: t('shift'),
      value: row => `${row.shift.title}, ${row.shift.role}, ${row.shift.times}`,
      cell: shiftCell,
      hideBelow: atDesk,
    },
    {
      id: 'remark',
      header: t('remarks.title'),
      value: row => words.remark(row).text,
      cell: row => <div className={classes.remark}>{remarkLine(row)}</div>,
      width: 144,
      hideBelow: atDesk || 760,
    },
    {
      id: 'actions',
      header: t('common.more'),
      cell: row => <DeskButtons row={row} />,
      width: 164,
      hideBelow: atDesk,
    },
  ];
}
