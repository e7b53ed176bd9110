import { checkInOpensAt, hasEnded } from '@callmark/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroll } from '../../components/layout/Scroll';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useWording } from '../../hooks/useWording';
import { ClockForm, type ClockFormProps } from './ClockForm';
import { whyNotClock } from './why-not-clock';

/** Shows the form only when the person can check in or out, and otherwise says why not. */
export function ClockGate(props: ClockFormProps): React.JSX.Element {
  const { clockAction, onDone } = props;
  const { shift, direction } = clockAction;
  const { t } = useTranslation();
  const { agency } = useSignedIn();
  const format = useFormat();
  const wording = useWording();
  const now = useNow();
  const cause = useAppSelector(state => whyNotClock(state, clockAction, now));

  // Once shown, the form stays mounted, so that it does not vanish after saving while the screen slides away.
  const [admitted, setAdmitted] = useState(false);
  if (!cause && !admitted) {
    setAdmitted(true);
  }
  const header = <ScreenHeader title={t(`attendance.${direction}.title`)} />;
  if (!cause || admitted) {
    return (
      <ScreenFrame header={header}>
        <ClockForm {...props} />
      </ScreenFrame>
    );
  }

  function explain(why: NonNullable<typeof cause>): string {
    if (why === 'done') {
      return t(`attendance.${direction}.already`);
    }
    if (why !== 'outside_window') {
      return wording.refusal(why);
    }
    const opens = checkInOpensAt(shift, agency);
    return hasEnded(shift, now)
      ? wording.refusal('shift_ended')
      : t('attendance.opensOn', {
          date: format.date(opens),
          time: format.time(opens),
        });
  }

  return (
    <Screen header={header}>
      <Scroll>
        <EmptyState
          icon={cause === 'done' ? CircleCheck : Clock}
          title={shift.title}
          message={explain(cause)}
        >
          <Button small label={t('attendance.viewShift')} onPress={onDone} />
        </EmptyState>
      </Scroll>
    </Screen>
  );
}
