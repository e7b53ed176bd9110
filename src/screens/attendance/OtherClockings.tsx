import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectTimesheetByShift } from '../../redux/selectors/by-shift';

interface OtherClockingsProps {
  shiftId: string;
}

/** A check-in or check-out that reached the agency after the stored one, as from a second phone. */
export function OtherClockings({
  shiftId,
}: OtherClockingsProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const attempts = useAppSelector(
    state => selectTimesheetByShift(state)[shiftId]?.attempts,
  );
  return (
    <Notice
      tone="info"
      icon={Smartphone}
      message={attempts
        ?.filter(({ code }) => code === 'duplicate')
        .map(({ kind, at }) =>
          t(`attendance.second.${kind}`, { time: format.time(at) }),
        )
        .join(' ')}
    />
  );
}
