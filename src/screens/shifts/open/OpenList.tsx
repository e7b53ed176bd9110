import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeadedList } from '../../../components/layout/HeadedList';
import { useFormat } from '../../../hooks/useFormat';
import { useMeasures } from '../../../hooks/useMeasures';
import { useToday } from '../../../hooks/useToday';
import { space } from '../../../themes/metrics';
import { DayRow } from './DayRow';
import { EventHeading } from './EventHeading';
import { OpenShiftCard } from './OpenShiftCard';
import { RoleFoot } from './RoleFoot';
import { RoleHead } from './RoleHead';
import type { OpenRow } from './rows';

/** The rows of a role's card touch. */
function Separator({
  leadingItem: { kind },
}: {
  leadingItem: OpenRow;
}): React.JSX.Element | null {
  return kind === 'role' || kind === 'day' ? null : (
    <View style={styles.separator} />
  );
}

function renderRow(row: OpenRow): React.JSX.Element {
  switch (row.kind) {
    case 'offer':
    case 'shift':
      return <OpenShiftCard shift={row.shift} dated={row.kind === 'offer'} />;
    case 'event':
      return <EventHeading event={row.event} roleCount={row.roleCount} />;
    case 'role':
      return <RoleHead group={row.group} />;
    case 'day':
      return (
        <DayRow
          shift={row.shift}
          withDate={!row.event.oneDay}
          withPlace={!row.group.samePlace}
          withRate={!row.group.sameRate}
          alone={row.group.shifts.length === 1}
        />
      );
    case 'applyToAll':
      return <RoleFoot group={row.group} />;
  }
}

type OpenListProps = Omit<
  ComponentProps<typeof HeadedList<OpenRow>>,
  'headingOf' | 'renderRow'
>;

export function OpenList(list: OpenListProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayName } = useMeasures();
  const today = useToday();

  function headingOf(row: OpenRow): string {
    if (!('event' in row)) {
      return row.kind === 'offer'
        ? t('shifts.offers.title')
        : dayName(row.shift.callTime, today);
    }
    const { shifts, oneDay } = row.event;
    const first = shifts[0].callTime;
    const last = shifts.at(-1)?.callTime ?? first;
    return oneDay
      ? dayName(first, today)
      : `${format.date(first)} – ${format.date(last)}`;
  }

  return (
    <HeadedList
      {...list}
      initialNumToRender={list.data[0]?.kind === 'event' ? 7 : 3}
      ItemSeparatorComponent={Separator}
      headingOf={headingOf}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: space.md },
});
