import type { Shift } from '@callmark/contract';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { IconButton } from '../../../components/buttons/IconButton';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../themes/metrics';
import { DaysSheet } from './DaysSheet';
import { type Days, type Filters, rolesOf } from './filters';

function useDaysLabel({ from, to }: Days): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (from && to) {
    return format.days(from, to);
  }
  if (from) {
    return t('shifts.filters.fromDay', { day: format.day(from, 'bare') });
  }
  return to
    ? t('shifts.filters.toDay', { day: format.day(to, 'bare') })
    : t('shifts.filters.presets.any');
}

interface FilterBarProps {
  /** Unfiltered. */
  shifts: readonly Shift[];
  matches: number;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterBar({
  shifts,
  matches,
  filters,
  onChange,
}: FilterBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'days' | 'role' | null>(null);
  const daysLabel = useDaysLabel(filters);
  const byDays = Boolean(filters.from ?? filters.to);
  const byRole = Boolean(filters.role);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={Calendar}
          label={daysLabel}
          selected={byDays}
          onPress={() => setSheet('days')}
        />
        <Chip
          icon={BriefcaseBusiness}
          label={filters.role ?? t('shifts.filters.anyRole')}
          selected={byRole}
          onPress={() => setSheet('role')}
        />
        {(byDays || byRole) && (
          <IconButton
            icon={X}
            fill="field"
            label={t('shifts.filters.clear')}
            onPress={() => onChange({})}
          />
        )}
      </ScrollView>
      {sheet === 'days' && (
        <DaysSheet
          days={filters}
          matches={matches}
          onChange={days => onChange({ ...filters, ...days })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'role' && (
        <ChoiceSheet<string | undefined>
          title={t('shifts.filters.role')}
          value={filters.role}
          choices={[
            { value: undefined, label: t('shifts.filters.anyRole') },
            ...rolesOf(shifts).map(({ role, count }) => ({
              value: role,
              label: role,
              detail: t('shifts.filters.shifts', { count }),
            })),
          ]}
          onChoose={role => onChange({ ...filters, role })}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
