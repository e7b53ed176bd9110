import {
  changesBetween,
  type ShiftChange,
  type ShiftTerms,
} from '@callmark/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useShiftWords } from '../parts/useShiftWords';

interface TermsChangesProps {
  before: ShiftTerms;
  after: ShiftTerms;
}

/** Each term that differs, as old → new. */
export function TermsChanges({
  before,
  after,
}: TermsChangesProps): React.JSX.Element[] {
  const { t } = useTranslation();
  const words = useShiftWords();
  const valueOf: Record<ShiftChange, (terms: ShiftTerms) => string> = {
    role: terms => terms.role,
    time: words.when,
    break: terms => t('measures.minutes', { minutes: terms.breakMin }),
    venue: terms =>
      before.venueAddress === after.venueAddress
        ? terms.venueName
        : `${terms.venueName}, ${terms.venueAddress}`,
    pin: terms => `${terms.venueLat.toFixed(5)}, ${terms.venueLng.toFixed(5)}`,
    rate: words.rate,
  };
  return changesBetween(before, after).map(change => {
    const term = t(`shifts.changes.${change}`);
    const from = valueOf[change](before);
    const to = valueOf[change](after);
    return (
      <Stack
        key={change}
        accessible
        role="group"
        aria-label={t('shifts.changes.spoken', { term, from, to })}
      >
        <Text variant="caption" color="muted">
          {term}
        </Text>
        <Row wrap style={styles.values}>
          <Text color="muted" style={styles.old}>
            {from}
          </Text>
          <Row style={styles.new}>
            <Icon glyph={ArrowRight} size={16} color="warning" />
            <Text variant="strong">{to}</Text>
          </Row>
        </Row>
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  old: { textDecorationLine: 'line-through' },
  new: { maxWidth: '100%' },
});
