import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/buttons/Chip';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/sheets/Sheet';
import { useToday } from '../../../hooks/useToday';
import { type Days, presetsOn } from './filters';

interface DaysSheetProps {
  days: Days;
  matches: number;
  onChange: (days: Days) => void;
  onClose: () => void;
}

export function DaysSheet({
  days: { from, to },
  matches,
  onChange,
  onClose,
}: DaysSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const title = t('shifts.filters.dates');
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="lg">
        <Row wrap role="radiogroup" aria-label={title}>
          {presetsOn(today).map(({ name, ...preset }) => (
            <Chip
              key={name}
              role="radio"
              label={t(`shifts.filters.presets.${name}`)}
              selected={preset.from === from && preset.to === to}
              onPress={() => onChange(preset)}
            />
          ))}
        </Row>
        <DateTimeField
          mode="date"
          label={t('shifts.filters.from')}
          min={today}
          value={from}
          onChange={day =>
            onChange({ from: day, to: to && to < day ? day : to })
          }
          onClear={() => onChange({ from: undefined })}
        />
        <DateTimeField
          mode="date"
          label={t('shifts.filters.to')}
          min={from ?? today}
          suggestion={from}
          value={to}
          onChange={day => onChange({ to: day })}
          onClear={() => onChange({ to: undefined })}
        />
        <Button
          label={
            matches > 0
              ? t('shifts.filters.show', { count: matches })
              : t('shifts.filters.none')
          }
          variant={matches > 0 ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
