import { type Day, daysBetween, newTimeOffSchema } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { Text } from '../../components/text/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';
import { BookingsWarning } from './BookingsWarning';

export function TimeOffFormScreen({
  navigation,
}: ScreenProps<'TimeOffForm'>): React.JSX.Element {
  const { t } = useTranslation();
  const { availability } = useServices();
  const toast = useToast();
  const { bind, submit, unsaved } = useSchemaForm(
    newTimeOffSchema,
    { startDate: '', endDate: '', reason: '' },
    availability.requestTimeOff,
    () => {
      toast(t('availability.timeOff.sent'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );
  const start = bind('startDate');
  const end = bind('endDate');
  const count =
    start.value && end.value ? daysBetween(start.value, end.value) + 1 : 0;

  function startOn(day: Day): void {
    start.onChange(day);
    end.onChange(end.value < day ? day : end.value);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('availability.timeOff.request')} />}
      footer={
        <OnlineButton label={t('availability.timeOff.send')} action={submit} />
      }
    >
      <Scroll>
        <Text color="muted">{t('availability.timeOff.purpose')}</Text>
        <DateTimeField
          mode="date"
          label={t('availability.timeOff.start')}
          {...start}
          onChange={startOn}
        />
        <DateTimeField
          mode="date"
          label={t('availability.timeOff.end')}
          min={start.value || undefined}
          hint={
            count > 0 ? t('availability.timeOff.length', { count }) : undefined
          }
          {...end}
        />
        {count > 0 && (
          <BookingsWarning startDate={start.value} endDate={end.value} />
        )}
        <TextField
          optional
          multiline
          label={t('availability.timeOff.reason')}
          {...bind('reason')}
        />
      </Scroll>
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}
