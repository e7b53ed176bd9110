import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { IconButton } from '../../../components/buttons/IconButton';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import type { Filters } from '../../../redux/types/filters';
import { space } from '../../../themes/metrics';
import { DaysSheet } from './DaysSheet';
import { daysOf, type RoleCount } from './filters';

function useDaysLabel(filters: Filters): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = daysOf(filters, useToday());
  if (filters.preset) {
    return t(`shifts.filters.presets.${filters.preset}`);
  }
  if (from && to) {
    return format.days(from, to);
  }
  if (from) {
    return t('shifts.filters.fromDay', { day: format.day(from, 'bare') });
  }
  return to && t('shifts.filters.toDay', { day: format.day(to, 'bare') });
}

interface FilterBarProps {
  countRoles: () => RoleCount[];
  matches: number;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterBar({
  countRoles,
  matches,
  filters,
  onChange,
}: FilterBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'days' | 'role' | null>(null);
  const daysLabel = useDaysLabel(filters);
  const byDays = Boolean(daysLabel);
  const byRole = Boolean(filters.role);
  const suitsMe = Boolean(filters.suitsMe);
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          icon={UserRoundCheck}
          label={t('shifts.filters.suitsMe')}
          selected={suitsMe}
          onPress={() => onChange({ ...filters, suitsMe: !suitsMe })}
        />
        <Chip
          icon={Calendar}
          label={daysLabel ?? t('shifts.filters.presets.any')}
          selected={byDays}
          onPress={() => setSheet('days')}
        />
        <Chip
          icon={BriefcaseBusiness}
          label={filters.role ?? t('shifts.filters.anyRole')}
          selected={byRole}
          onPress={() => setSheet('role')}
        />
      </ScrollView>
      {(byDays || byRole) && (
        <View style={styles.clear}>
          <IconButton
            icon={X}
            fill="field"
            label={t('shifts.filters.clear')}
            onPress={() => onChange({})}
          />
        </View>
      )}
      {sheet === 'days' && (
        <DaysSheet
          filters={filters}
          matches={matches}
          onChange={onChange}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'role' && (
        <ChoiceSheet<string | undefined>
          title={t('shifts.filters.role')}
          value={filters.role}
          choices={[
            { value: undefined, label: t('shifts.filters.anyRole') },
            ...countRoles().map(({ role, count }) => ({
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
  bar: { flexDirection: 'row' },
  clear: { paddingLeft: space.sm, paddingRight: space.lg },
  chips: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
