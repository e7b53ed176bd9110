import { estimatedPay, type Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useSignedIn } from '../../../hooks/useSignedIn';

interface EstimateProps {
  shift: Shift;
}

export function Estimate({ shift }: EstimateProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useSignedIn().agency;
  return (
    <Text variant="detail" color="muted">
      {t(`shifts.estimate.${shift.payUnit}`, {
        amount: format.money(estimatedPay(shift), currency),
      })}
    </Text>
  );
}
