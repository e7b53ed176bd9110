import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { IconButton } from '../../../components/buttons/IconButton';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { selectFilters } from '../../../redux/selectors/preferences';
import type { Filters } from '../../../redux/types/filters';
import { space } from '../../../themes/metrics';
import { DaysSheet } from './DaysSheet';
import { daysOf } from './filters';
import { RoleSheet } from './RoleSheet';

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

export function FilterBar(): React.JSX.Element {
  const { t } = useTranslation();
  const filters = useAppSelector(selectFilters);
  const onChange = useServices().preferences.setFilters;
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
          onChange={onChange}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'role' && (
        <RoleSheet
          filters={filters}
          onChange={onChange}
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
