import type { Shift } from '@callmark/contract';
import { Text } from '../../../components/text/Text';
import { useEstimate } from '../../pay/useEstimate';

interface EstimateProps {
  shift: Shift;
}

export function Estimate({ shift }: EstimateProps): React.JSX.Element {
  const { sentence, notes } = useEstimate(shift);
  return (
    <>
      <Text variant="detail" color="muted">
        {sentence}
      </Text>
      {notes ? (
        <Text variant="detail" color="muted">
          {notes}
        </Text>
      ) : null}
    </>
  );
}
