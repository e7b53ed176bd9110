import {
  briefNotificationText,
  type InboxNotification,
  knownDetails,
  type NotificationKind,
  notificationText,
} from '@callmark/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { IconDisc } from '../../components/badges/IconDisc';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import type { Glyph } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { Tone } from '../../themes/palettes';

const LOOKS: Record<NotificationKind, [Glyph, Tone]> = {
  booked: [CalendarCheck, 'accent'],
  declined: [CalendarX, 'muted'],
  shift_changed: [CalendarClock, 'warning'],
  shift_cancelled: [CalendarX, 'danger'],
  expense_reviewed: [ReceiptText, 'accent'],
  document_reviewed: [FileText, 'accent'],
  time_off_reviewed: [TreePalm, 'accent'],
  hours_reviewed: [Clock, 'info'],
  shift_updated: [CalendarClock, 'info'],
  offered: [CalendarPlus, 'accent'],
  waiting_list: [Hourglass, 'muted'],
  new_shifts: [Megaphone, 'info'],
  message: [MessageSquareText, 'info'],
  no_show: [CalendarX, 'danger'],
  second_clocking: [Clock, 'warning'],
  pay_adjusted: [Banknote, 'info'],
  payment_paid: [Banknote, 'accent'],
};

const UNKNOWN_LOOK: [Glyph, Tone] = [Bell, 'info'];

interface NotificationContentProps {
  notification: InboxNotification;
  /** For a banner, which must leave most of the screen in view. */
  brief?: boolean;
  /** At the right of the title. */
  children?: ReactNode;
}

export function NotificationContent({
  notification,
  brief,
  children,
}: NotificationContentProps): React.JSX.Element {
  const isCompact = useIsCompact();
  const word = brief ? briefNotificationText : notificationText;
  const { title, body } = word(notification, useFormat());
  const details = knownDetails(notification);
  const [icon, tone] = details ? LOOKS[details.kind] : UNKNOWN_LOOK;
  const rejected =
    details && 'verdict' in details && details.verdict === 'rejected';
  return (
    <Row top gap="md">
      <IconDisc icon={icon} tone={rejected ? 'danger' : tone} />
      <Stack grow>
        <Row spread top wrap={isCompact} gap="xs">
          <Text variant="strong">{title}</Text>
          {children}
        </Row>
        <Text variant="detail" color="muted">
          {body}
        </Text>
      </Stack>
    </Row>
  );
}
