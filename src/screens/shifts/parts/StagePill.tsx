import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/badges/StatusPill';
import type { Stage } from '../../../redux/selectors/stage';
import type { Tone } from '../../../themes/palettes';

const TONES: Record<Stage, Tone> = {
  open: 'info',
  full: 'muted',
  cancelled: 'danger',
  completed: 'muted',
  applied: 'info',
  declined: 'danger',
  withdrawn: 'muted',
  filled: 'info',
  ended: 'muted',
  dropped: 'danger',
  no_show: 'danger',
  booked: 'accent',
  confirmed: 'accent',
  releasing: 'warning',
  due: 'accent',
  missed: 'warning',
  working: 'accent',
  unfinished: 'warning',
  worked: 'accent',
};

const TICKED: Stage[] = ['applied', 'confirmed', 'worked'];

interface StagePillProps {
  stage: Stage;
}

export function StagePill({ stage }: StagePillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`shifts.stages.${stage}`)}
      tone={TONES[stage]}
      icon={TICKED.includes(stage) ? Check : undefined}
    />
  );
}
