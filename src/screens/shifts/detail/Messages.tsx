import type { Shift } from '@callmark/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { Stack } from '../../../components/layout/Stack';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { useIsInBackground } from '../../../hooks/useIsInBackground';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { useMeasures } from '../../../hooks/useMeasures';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { selectMessagesOfShift } from '../../../redux/selectors/inbox';

const AT_FIRST = 2;

interface MessagesProps {
  shift: Shift;
}

/** What the agency wrote to the crew, the newest first. Each unread one is shown, and the agency then sees that it was read. */
export function Messages({ shift }: MessagesProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const format = useFormat();
  const { dayName } = useMeasures();
  const today = useToday();
  const messages = useAppSelector(state => selectMessagesOfShift(state, shift));
  const focused = useIsFocused();
  const away = useIsInBackground();
  const inView = !useIsLocked() && focused && !away;

  const [count, setCount] = useState(AT_FIRST);
  const throughUnread = messages.map(({ read }) => read).lastIndexOf(false) + 1;
  if (throughUnread > count) {
    setCount(throughUnread);
  }

  useEffect(() => {
    const unread = messages.filter(({ read }) => !read).map(({ id }) => id);
    if (inView && unread.length > 0) {
      inbox.markRead(unread);
    }
  }, [messages, inView, inbox]);

  return messages.length === 0 ? null : (
    <RowGroup title={t('shifts.messages.title')}>
      {messages.slice(0, count).map(({ id, body, createdAt }) => (
        <Card key={id}>
          <Stack gap="xs">
            <Text
              variant="caption"
              color="info"
            >{`${dayName(createdAt, today)} · ${format.time(createdAt)}`}</Text>
            <Text selectable>{body}</Text>
          </Stack>
        </Card>
      ))}
      {messages.length > count && (
        <Button
          small
          variant="quiet"
          label={t('shifts.messages.earlier')}
          onPress={() => setCount(Infinity)}
        />
      )}
    </RowGroup>
  );
}
