import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/badges/StatusPill';
import type { Glyph } from '../../components/text/Icon';
import type { DocumentView } from '../../redux/selectors/documents';
import type { Tone } from '../../themes/palettes';

const LOOKS: Record<DocumentView['standing'], { tone: Tone; icon: Glyph }> = {
  pending: { tone: 'info', icon: Hourglass },
  approved: { tone: 'accent', icon: Check },
  rejected: { tone: 'danger', icon: X },
  expired: { tone: 'danger', icon: CalendarX },
  replaced: { tone: 'muted', icon: History },
};

interface DocumentPillProps {
  standing: DocumentView['standing'];
}

export function DocumentPill({
  standing,
}: DocumentPillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      {...LOOKS[standing]}
      label={t(`documents.standings.${standing}`)}
    />
  );
}
