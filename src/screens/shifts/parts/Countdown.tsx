import { hasBegun, hasEnded, type Shift, toMs } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text/Text';
import { useMeasures } from '../../../hooks/useMeasures';
import { useNow } from '../../../hooks/useNow';
import type { Stage } from '../../../redux/selectors/stage';

type Count = 'startsIn' | 'started' | 'endsIn' | 'ended';

function countOf(shift: Shift, stage: Stage, now: number): [Count, string] {
  if (!hasBegun(shift, now)) {
    return ['startsIn', shift.callTime];
  }
  if (stage !== 'working') {
    return ['started', shift.callTime];
  }
  return [hasEnded(shift, now) ? 'ended' : 'endsIn', shift.endTime];
}

interface CountdownProps {
  shift: Shift;
  stage: Stage;
}

export function Countdown({ shift, stage }: CountdownProps): React.JSX.Element {
  const { t } = useTranslation();
  const { duration } = useMeasures();
  const now = useNow();
  const [count, moment] = countOf(shift, stage, now);
  const left = toMs(moment) - now;
  return (
    <Text variant="label" color={left > 0 ? 'text' : 'warning'}>
      {t(`shifts.countdown.${count}`, { time: duration(Math.abs(left)) })}
    </Text>
  );
}
