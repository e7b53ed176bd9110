import { daysBetween } from '@callmark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Notice } from '../../components/feedback/Notice';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { TextField } from '../../components/inputs/TextField';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Scroll } from '../../components/layout/Scroll';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/routes';
import { BookingsWarning } from './BookingsWarning';
import { useTimeOffForm } from './useTimeOffForm';

export function TimeOffForm({
  navigation,
  route,
}: ScreenProps<'TimeOffForm'>): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const [askingAboutPast, setAskingAboutPast] = useState(false);
  const { bind, start, end, overlapped, submit, unsaved } = useTimeOffForm(
    route.params?.day,
    () => {
      toast(t('availability.timeOff.sent'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );
  const count =
    start.value && end.value ? daysBetween(start.value, end.value) + 1 : 0;
  const overlaps = overlapped.length > 0;

  async function send(): Promise<void> {
    if (overlaps) {
      return;
    }
    if (count > 0 && end.value < today) {
      setAskingAboutPast(true);
    } else {
      await submit.run();
    }
  }

  return (
    <ScreenBody
      footer={
        <OnlineButton
          label={t('availability.timeOff.send')}
          action={{
            ...submit,
            run: send,
            error: overlaps ? undefined : submit.error,
          }}
        />
      }
    >
      <Scroll>
        <Text color="muted">{t('availability.timeOff.purpose')}</Text>
        <DateTimeField
          mode="date"
          label={t('availability.timeOff.start')}
          {...start}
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
        <Notice
          title={t('availability.timeOff.overlaps')}
          message={overlapped
            .map(
              other =>
                `${format.days(other.startDate, other.endDate)} · ${t(`availability.timeOff.statuses.${other.status}`)}`,
            )
            .join('\n')}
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
      {askingAboutPast && (
        <ConfirmSheet
          title={t('availability.timeOff.inPast.title')}
          message={t('availability.timeOff.inPast.message', {
            date: format.day(end.value, 'dated'),
          })}
          confirmLabel={t('availability.timeOff.inPast.confirm')}
          cancelLabel={t('availability.timeOff.inPast.cancel')}
          onConfirm={() => {
            setAskingAboutPast(false);
            return submit.run();
          }}
          onClose={() => setAskingAboutPast(false)}
        />
      )}
      <DiscardGuard unsaved={unsaved} />
    </ScreenBody>
  );
}
