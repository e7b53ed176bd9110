import { estimatePay, fromHundredths, toHundredths } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectPayPolicy } from '../../../redux/selectors/estimates';
import type { Pay, Work } from '../../../redux/selectors/work';
import { useTheme } from '../../../themes/theme';
import { usePayWords } from '../usePayWords';
import { paidTimesOf, type Times } from './query-times';

/**
 * In hundredths, from estimates of the times that are asked for and those that are paid. An estimate
 * lacks the week's overtime and any adjustment, so the timesheet moves only by their difference.
 */
function gainOver({ total, lines }: Pay, asked: string, paid: string): number {
  return lines.some(({ kind }) => kind === 'cancellation')
    ? Math.max(0, toHundredths(asked) - toHundredths(total))
    : toHundredths(asked) - toHundredths(paid);
}

interface OutcomeProps {
  work: Work;
  times: Times;
}

/** What the query would come to, beside what is paid now. */
export function Outcome({ work, times }: OutcomeProps): React.JSX.Element {
  const { shift, pay } = work;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const words = usePayWords();
  const policy = useAppSelector(selectPayPolicy);
  const asked = estimatePay(shift, policy, times);
  const paidTimes = paidTimesOf(work);
  const gain =
    pay &&
    paidTimes &&
    gainOver(pay, asked.total, estimatePay(shift, policy, paidTimes).total);
  const total =
    pay && gain !== null
      ? fromHundredths(toHundredths(pay.total) + gain)
      : asked.total;

  return (
    <Card style={gain !== 0 && { backgroundColor: colors.accentTint }}>
      <Stack accessible role="status" aria-live="polite">
        <Row spread wrap>
          <Text variant="label">{t('pay.query.ifApproved')}</Text>
          <Text variant="title">{words.money(total)}</Text>
        </Row>
        <Text variant="detail">
          {t('pay.query.basis', { length: words.hours(asked.hours) })}
        </Text>
        {gain === 0 && <Text variant="detail">{t('pay.query.same')}</Text>}
        {gain ? (
          <Text variant="detail">
            {t(gain > 0 ? 'pay.query.more' : 'pay.query.less', {
              amount: words.money(fromHundredths(Math.abs(gain))),
            })}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}
