import type { CrewPlace, Shift } from '@callmark/contract';
import { Button, Checkbox } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CalendarDays, Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loaded } from '../../../components/feedback/Loaded';
import { Page } from '../../../components/layout/Page';
import { useFilters } from '../../../lib/filters';
import { inOneLine, useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { sheetFilters } from '../filters';
import { useT } from './locale';
import classes from './sheet.module.css';
import { ShiftTable } from './ShiftTable';

interface SheetPageProps {
  /** The event or the shift, and its day. */
  about: string;
  parent: ReactNode;
  /** Before the other options. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** Everyone signs the same sheet, so it shows phone numbers only when asked to. */
export function SheetPage({
  about,
  parent,
  toolbar,
  children,
}: SheetPageProps): React.JSX.Element {
  const t = useT();
  const { agency } = useSession();
  const [{ phones = false }, setFilters] = useFilters(sheetFilters);
  return (
    <Page
      title={t('title')}
      layout="narrow"
      parent={parent}
      description={inOneLine(about, agency.name)}
      actions={
        <Button leftSection={<Printer />} onClick={() => print()}>
          {t('print')}
        </Button>
      }
      toolbar={
        <>
          {toolbar}
          <Checkbox
            label={t('phones')}
            checked={phones}
            onChange={({ target }) =>
              setFilters({ phones: target.checked || null })
            }
          />
        </>
      }
    >
      {children}
    </Page>
  );
}

interface SheetProps {
  shifts: Shift[];
  crew: UseQueryResult<CrewPlace[]>;
}

export function Sheet({ shifts, crew }: SheetProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const [{ phones }] = useFilters(sheetFilters);
  const standing = shifts.filter(({ status }) => status !== 'cancelled');
  if (standing.length === 0) {
    return (
      <EmptyState icon={CalendarDays} tone="muted" title={t('empty')}>
        {t('emptyDetail')}
      </EmptyState>
    );
  }
  return (
    <Loaded query={crew}>
      {places => (
        <div className={classes.sheet}>
          {standing.map(shift => (
            <ShiftTable
              key={shift.id}
              shift={shift}
              crew={places.filter(({ shiftId }) => shiftId === shift.id)}
              showsPhones={phones}
            />
          ))}
          <div className={classes.approval}>
            <span>{t('approvedBy')}</span>
            <span>{t('signature')}</span>
            <small>
              {t('printed', { when: format.dateTime(crew.dataUpdatedAt) })}
            </small>
          </div>
        </div>
      )}
    </Loaded>
  );
}
