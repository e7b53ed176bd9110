import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../components/badges/StatusPill';
import { Tappable } from '../../components/buttons/Tappable';
import { Delivery } from '../../components/feedback/Delivery';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/text/Icon';
import { LeadingIcon } from '../../components/text/LeadingIcon';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  type FormState,
  selectFormState,
  type ShiftForm,
} from '../../redux/selectors/forms';
import { selectShownResponsesByForm } from '../../redux/selectors/pending';
import { formKey } from '../../redux/types/outbox';
import { space } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';

const TONES: Record<Exclude<FormState, 'failed'>, Tone> = {
  todo: 'warning',
  draft: 'info',
  refused: 'danger',
  waiting: 'warning',
  submitted: 'accent',
};

interface FormRowProps extends ShiftForm {
  detail?: string;
}

export function FormRow({ detail, ...of }: FormRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const ids = { shiftId: of.shift.id, formId: of.form.id };
  const formState = useAppSelector(state => selectFormState(state, of));
  const responseId = useAppSelector(
    state => selectShownResponsesByForm(state)[formKey(ids)]?.id,
  );
  return (
    <>
      <Tappable style={styles.row} onPress={() => navigate('Form', ids)}>
        <LeadingIcon
          glyph={formState === 'submitted' ? ClipboardCheck : ClipboardList}
        />
        <Stack grow>
          <Row spread wrap gap="xs">
            <Stack style={styles.words}>
              <Text numberOfLines={3}>{of.form.name}</Text>
              {detail ? (
                <Text variant="detail" color="muted" numberOfLines={2}>
                  {detail}
                </Text>
              ) : null}
            </Stack>
            {formState !== 'failed' && (
              <StatusPill
                tone={TONES[formState]}
                label={t(`forms.states.${formState}`)}
              />
            )}
          </Row>
        </Stack>
        <Icon glyph={ChevronRight} size={18} />
      </Tappable>
      {formState === 'failed' && responseId && (
        <View style={styles.retry}>
          <Delivery id={responseId} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  words: { maxWidth: '100%' },
  retry: { padding: space.lg, paddingTop: 0 },
});
