import {
  fromHundredths,
  owedAt,
  payFor,
  toHundredths,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { type Work, worthOf } from '../../../redux/selectors/work';
import { useTheme } from '../../../themes/theme';
import { usePayWords } from '../usePayWords';

interface OutcomeProps {
  work: Work;
  hours: string;
}

/** What the query would come to, beside what is payable now. */
export function Outcome({ work, hours }: OutcomeProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const words = usePayWords();
  const pay = payFor(work.shift, hours);
  const gain = worthOf(work)
    ? toHundredths(owedAt(work.shift, hours, work.lines)) -
      toHundredths(work.owed ?? '0.00')
    : 0;
  return (
    <Card style={{ backgroundColor: colors.accentTint }}>
      <Stack accessible role="status" aria-live="polite">
        <Row spread wrap>
          <Text variant="label">{t('pay.query.ifApproved')}</Text>
          <Text variant="title">{words.money(pay)}</Text>
        </Row>
        <Text variant="detail">
          {words.calculation(work.shift, hours)}, {t('pay.beforeTax')}
        </Text>
        {gain !== 0 && (
          <Text variant="detail">
            {t(gain > 0 ? 'pay.query.more' : 'pay.query.less', {
              amount: words.money(fromHundredths(Math.abs(gain))),
            })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
