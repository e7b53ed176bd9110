import Banknote from 'lucide-react-native/icons/banknote';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';

const WITH_THE_AGENCY = { tone: 'info', icon: Clock } as const;

/** A status looks the same on an expense, a document, a query, time off and pay. */
export const STATUS_LOOKS = {
  submitted: WITH_THE_AGENCY,
  pending: WITH_THE_AGENCY,
  requested: WITH_THE_AGENCY,
  open: WITH_THE_AGENCY,
  approved: { tone: 'accent', icon: Check },
  paid: { tone: 'accent', icon: Banknote },
  rejected: { tone: 'danger', icon: X },
  expired: { tone: 'danger', icon: CalendarX },
  held: { tone: 'warning', icon: Pause },
  unpaid: { tone: 'muted', icon: Hourglass },
  replaced: { tone: 'muted' },
  nothing: { tone: 'muted' },
} as const;
