import { Group, SegmentedControl } from '@mantine/core';
import { DayRangeFilter } from '../../../components/inputs/DayRangeFilter';
import { useFilters } from '../../../lib/filters';
import { runFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import classes from '../Payroll.module.css';
import { isSamePeriod, type Preset, PRESETS } from '../period/periods';
import { useUsualPeriod } from '../period/usual-period';
import { useT } from './locale';
import { useReach } from './reach';

export function PeriodPicker(): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const { period } = useReach();
  const { presets, choose } = useUsualPeriod();
  const [, setFilters] = useFilters(runFilters);
  return (
    <Group gap="xs" data-screen-only>
      <SegmentedControl<Preset | ''>
        className={classes.choices}
        aria-label={words('period')}
        data={PRESETS.map(value => ({ value, label: t(`presets.${value}`) }))}
        value={PRESETS.find(name => isSamePeriod(presets[name], period)) ?? ''}
        onChange={preset => {
          if (preset) {
            choose(preset);
            setFilters({
              from: presets[preset].periodStart,
              to: presets[preset].periodEnd,
            });
          }
        }}
      />
      <DayRangeFilter
        label={words('period')}
        from={period.periodStart}
        to={period.periodEnd}
        onChange={setFilters}
      />
    </Group>
  );
}
