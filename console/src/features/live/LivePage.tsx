import { type Presence, PRESENCES } from '@callmark/contract';
import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { CalendarX, ListFilter, UserCheck, X } from 'lucide-react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoMatches } from '../../components/feedback/NoMatches';
import { CountFilter } from '../../components/inputs/CountFilter';
import { DayInput } from '../../components/inputs/DayInput';
import { SearchInput } from '../../components/inputs/SearchInput';
import { Page } from '../../components/layout/Page';
import { Dialog } from '../../components/overlays/Dialog';
import { DataTable } from '../../components/table/DataTable';
import { useFilters } from '../../lib/filters';
import { useFormat } from '../../lib/format';
import { useCan } from '../../lib/session';
import { useColumns } from './columns';
import { CrewActions } from './CrewActions';
import { liveFilters } from './filters';
import classes from './LivePage.module.css';
import { useT } from './locale';
import { TONES } from './presence';
import { countIn, useRoster } from './roster';
import { type Focus, ShiftList, shiftsIn } from './ShiftList';

/** These are offered even when nobody has them. */
const USUAL: Presence[] = ['late', 'expected', 'in', 'out'];
const TROUBLE: Presence[] = ['late', 'missing_check_out', 'missing_check_in'];
const AT_ONCE = { getInitialValueInEffect: false };
const WHOLE_DAY = { eventId: null, shiftId: null };

export function LivePage(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const navigate = useNavigate();
  const isPhone = useMediaQuery('(width < 48em)', undefined, AT_ONCE);
  const isWide = useMediaQuery('(width >= 84em)', undefined, AT_ONCE);
  const [isChoosing, choosing] = useDisclosure();
  const [filters, setFilters] = useFilters(liveFilters);
  const { day, presence, search, eventId, shiftId } = filters;
  const { shifts, list } = useRoster(filters);
  const columns = useColumns(isPhone);
  const shown = shiftsIn(shifts, filters);
  const [first] = eventId || shiftId ? shown : [];

  function focusOn(focus: Focus): void {
    const isChosen = focus.eventId === eventId && focus.shiftId === shiftId;
    setFilters({ ...WHOLE_DAY, ...(!isChosen && focus) });
    choosing.close();
  }
  const shiftList = (
    <ShiftList withEvents shifts={shifts} chosen={filters} onChoose={focusOn} />
  );

  function empty(): React.JSX.Element {
    if (shifts.length === 0) {
      return (
        <EmptyState icon={CalendarX} tone="muted" title={t('noShifts')}>
          {t(can('shifts.read') ? 'noShiftsDetail' : 'noOwnShiftsDetail')}
        </EmptyState>
      );
    }
    return search || shown.length === 0 ? (
      <NoMatches
        onClear={() =>
          setFilters({ ...WHOLE_DAY, search: null, presence: null })
        }
      />
    ) : (
      <EmptyState icon={UserCheck} title={t(`nobody.${presence ?? 'booked'}`)}>
        {t('nobody.detail')}
      </EmptyState>
    );
  }

  return (
    <Page
      title={t('common.pages.live')}
      layout="table"
      badge={
        <DayInput
          radius="xl"
          aria-label={t('day')}
          value={day ?? format.today()}
          valueFormatter={() => (day ? format.day(day) : t('common.today'))}
          onChange={chosen =>
            setFilters({
              day: chosen === format.today() ? null : chosen,
              shiftId: null,
            })
          }
        />
      }
      actions={<CrewActions shifts={shown} isPhone={isPhone} />}
    >
      {shifts.length > 0 && (
        <div className={classes.filters}>
          <Group gap="xs" wrap="nowrap" className={classes.search}>
            <SearchInput
              label={t('search')}
              value={search}
              onChange={text => setFilters({ search: text })}
            />
            {!isWide && (
              <ActionIcon
                variant="default"
                size={36}
                aria-label={t('shifts')}
                onClick={choosing.open}
              >
                <ListFilter size={18} />
              </ActionIcon>
            )}
          </Group>
          {first && (
            <Button
              variant="light"
              maw="100%"
              rightSection={<X aria-label={t('common.clear')} />}
              onClick={() => setFilters(WHOLE_DAY)}
            >
              <Text span inherit truncate lh={1.4}>
                {shiftId ? `${first.role} · ${first.title}` : first.eventName}
              </Text>
            </Button>
          )}
          <CountFilter
            label={t('common.status')}
            value={presence}
            onChange={chosen => setFilters({ presence: chosen })}
            options={[
              {
                value: null,
                label: t('everyone'),
                count: format.number(countIn(shown, PRESENCES)),
              },
              ...PRESENCES.flatMap(value => {
                const count = countIn(shown, [value]);
                return count > 0 || USUAL.includes(value) || value === presence
                  ? {
                      value,
                      label: t(`presence.${value}`),
                      count: format.number(count),
                      tone:
                        count > 0 && TROUBLE.includes(value)
                          ? TONES[value]
                          : undefined,
                    }
                  : [];
              }),
            ]}
          />
        </div>
      )}
      <div className={classes.board}>
        <DataTable
          label={t('crew')}
          list={list}
          columns={columns}
          empty={empty()}
          onOpen={row =>
            navigate({
              to: '/live/$shiftId/$talentId',
              params: { shiftId: row.shiftId, talentId: row.person.id },
              search: true,
              resetScroll: false,
            })
          }
        />
        {isWide && shifts.length > 0 && (
          <section className={classes.shifts} aria-label={t('shifts')}>
            {shiftList}
          </section>
        )}
      </div>
      {isChoosing && (
        <Dialog title={t('shifts')} onClose={choosing.close}>
          {shiftList}
        </Dialog>
      )}
      <Outlet />
    </Page>
  );
}
