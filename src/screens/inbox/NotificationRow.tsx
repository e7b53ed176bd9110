import type { InboxNotification } from '@callmark/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/badges/StatusPill';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { NotificationContent } from './NotificationContent';
import { useOpenNotification } from './useOpenNotification';

interface NotificationRowProps {
  notification: InboxNotification;
}

export const NotificationRow = memo(function NotificationRowView({
  notification,
}: NotificationRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotification(notification);
  return (
    <Card onPress={open}>
      <NotificationContent notification={notification}>
        <Row>
          {!notification.read && (
            <StatusPill tone="accent" label={t('inbox.unread')} />
          )}
          <Text variant="detail" color="muted">
            {format.time(notification.createdAt)}
          </Text>
        </Row>
      </NotificationContent>
    </Card>
  );
});
