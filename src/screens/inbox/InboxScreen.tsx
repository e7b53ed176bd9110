import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayList } from '../../components/layout/DayList';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectInbox, selectUnreadIds } from '../../redux/selectors/inbox';
import { NotificationRow } from './NotificationRow';
import { RemindersOffer } from './RemindersOffer';

export function InboxScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const notifications = useAppSelector(selectInbox);
  const unreadIds = useAppSelector(selectUnreadIds);
  return (
    <SyncedScreen
      title={t('inbox.title')}
      action={
        unreadIds.length > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('inbox.markAllRead')}
            onPress={() => inbox.markRead(unreadIds)}
          />
        )
      }
    >
      <DayList
        data={notifications}
        momentOf={notification => notification.createdAt}
        renderRow={notification => (
          <NotificationRow notification={notification} />
        )}
        ListHeaderComponent={<RemindersOffer lasting />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('inbox.empty')}
            message={t('inbox.emptyDetail')}
          />
        }
      />
    </SyncedScreen>
  );
}
