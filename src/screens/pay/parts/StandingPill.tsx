import type { HoldReason } from '@callmark/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/badges/StatusPill';
import type { Glyph } from '../../../components/text/Icon';
import type { Standing } from '../../../redux/selectors/work';
import type { Tone } from '../../../themes/palettes';

const LOOKS: Record<Standing, { tone: Tone; icon: Glyph }> = {
  nothing: { tone: 'muted', icon: Minus },
  held: { tone: 'warning', icon: Pause },
  unpaid: { tone: 'muted', icon: Hourglass },
  pending: { tone: 'info', icon: Clock },
  paid: { tone: 'accent', icon: Check },
};

interface StandingPillProps {
  standing: Standing;
  hold?: HoldReason | null;
}

export function StandingPill({
  standing,
  hold,
}: StandingPillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(hold ? `pay.heldFor.${hold}` : `pay.standings.${standing}`)}
      {...LOOKS[standing]}
    />
  );
}
