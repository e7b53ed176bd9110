import { isEarlyCheckOut, type Shift } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useSelectorNow } from '../../../hooks/useNow';
import { useStage } from '../../../hooks/useStage';
import { directionAt } from '../../../redux/selectors/stage';
import { QueryButton } from '../../pay/parts/QueryButton';
import { AnswerButton } from './AnswerButton';
import {
  useBookingToConfirm,
  useNewTerms,
  useReleaseRequest,
} from './useBooking';

interface NextStepProps {
  shift: Shift;
  /** Draws a secondary button, for use in a row. */
  quiet?: boolean;
}

/** The one thing to do about a booking just now: check in or out, look at new terms, take back a request, or confirm. */
export function NextStep({
  shift,
  quiet,
}: NextStepProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = useStage(shift);
  const direction = directionAt(stage);
  const early = useSelectorNow((_, now) => isEarlyCheckOut(shift, now));
  const newTerms = useNewTerms(shift);
  const request = useReleaseRequest(shift);
  const toConfirm = useBookingToConfirm(shift);
  const look = quiet && ({ small: true, variant: 'secondary' } as const);
  if (stage === 'unfinished') {
    return (
      <>
        <QueryButton shift={shift} variant="primary" small={false} />
        <Button
          small
          variant="quiet"
          label={t('attendance.late.action')}
          onPress={() =>
            navigation.navigate('Clock', {
              shiftId: shift.id,
              direction: 'out',
            })
          }
        />
      </>
    );
  }
  if (direction) {
    return (
      <Button
        variant={direction === 'out' && early ? 'secondary' : 'primary'}
        {...look}
        icon={direction === 'in' ? LogIn : LogOut}
        label={t(`attendance.${direction}.title`)}
        onPress={() =>
          navigation.navigate('Clock', { shiftId: shift.id, direction })
        }
      />
    );
  }
  if (newTerms) {
    return (
      <Button
        {...look}
        label={t('shifts.newTerms.review')}
        onPress={() => navigation.navigate('Shift', { id: shift.id })}
      />
    );
  }
  const booking = request ?? toConfirm;
  return booking ? (
    <AnswerButton
      variant={request ? 'secondary' : 'primary'}
      {...look}
      answer={request ? 'takeBackRelease' : 'confirm'}
      applicationId={booking.id}
      shift={shift}
    />
  ) : null;
}
