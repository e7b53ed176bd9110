import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Notice } from '../../components/feedback/Notice';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { Field } from '../../components/inputs/Field';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../redux/selectors/connection';
import { FieldPair } from './FieldPair';
import { type SlotSubject, useSlotForm } from './useSlotForm';
import { useWeekdayName } from './useWeekdayName';
import { PRESETS, rangeOf, WEEK } from './week';

const PRESET_NAMES = Object.keys(PRESETS) as (keyof typeof PRESETS)[];

interface SlotSheetProps {
  subject: SlotSubject;
  onClose: () => void;
}

function SlotForm({ subject, onClose }: SlotSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { availability } = useServices();
  const toast = useToast();
  const nameOf = useWeekdayName();
  const online = useAppSelector(selectIsOnline);
  const form = useSlotForm(subject, onClose);
  const remove = useAction(async (id: string) => {
    await availability.deleteSlot(id);
    toast(t('availability.deleted'));
    onClose();
  });
  const { hours, setHours, endError } = form;
  const { id } = subject;
  const daysLabel = t(id ? 'availability.day' : 'availability.days');

  return (
    <Stack gap="lg">
      <Field label={daysLabel} error={form.daysError} attempt={form.attempt}>
        <Row wrap role={id ? 'radiogroup' : 'group'} aria-label={daysLabel}>
          {WEEK.map(weekday => {
            const selected = form.weekdays.includes(weekday);
            return (
              <View key={weekday} style={styles.day}>
                <Chip
                  role={id ? 'radio' : 'checkbox'}
                  label={nameOf(weekday, 'weekdayShort')}
                  selected={selected}
                  onPress={() => form.toggle(weekday)}
                />
              </View>
            );
          })}
        </Row>
      </Field>
      <FieldPair>
        <DateTimeField
          mode="time"
          label={t('availability.from')}
          value={hours.start}
          onChange={start => setHours({ start })}
        />
        <DateTimeField
          mode="time"
          label={t('availability.until')}
          value={hours.end}
          onChange={end => setHours({ end })}
        />
      </FieldPair>
      {endError ? (
        <Notice
          icon={Moon}
          title={endError}
          message={t('availability.splitOffer', { ...hours })}
        />
      ) : (
        <Row wrap>
          {PRESET_NAMES.map(name => (
            <Chip
              key={name}
              label={t(`availability.presets.${name}`)}
              selected={rangeOf(PRESETS[name]) === rangeOf(hours)}
              onPress={() => setHours(PRESETS[name])}
            />
          ))}
        </Row>
      )}
      <Notice message={form.overlap ?? remove.error} />
      <Stack gap="sm">
        <OnlineButton
          label={t(endError ? 'availability.split' : 'common.save')}
          action={form.save}
        />
        {id ? (
          <Button
            variant="danger"
            label={t('common.delete')}
            busy={remove.busy}
            disabled={!online || form.save.busy}
            onPress={() => remove.run(id)}
          />
        ) : null}
      </Stack>
    </Stack>
  );
}

export function SlotSheet(props: SlotSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(props.subject.id ? 'availability.edit' : 'availability.add')}
      onClose={props.onClose}
    >
      <SlotForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: '22.5%' },
});
