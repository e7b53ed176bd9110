import type { Message } from '@callmark/contract';
import { Button, Group, Stack } from '@mantine/core';
import { MessageSquare } from 'lucide-react';
import { api } from '../../../api';
import { MessageDialog } from '../../../components/crew/MessageDialog';
import { Facts } from '../../../components/display/Facts';
import { TextLink } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loaded } from '../../../components/feedback/Loaded';
import { Card } from '../../../components/layout/Card';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { TypedText } from '../TypedText';
import { useT } from './locale';
import { idOf, type Subject } from './subject';

function MessageCard({
  message,
  showsAudience,
}: {
  message: Message;
  showsAudience: boolean;
}): React.JSX.Element {
  const { body, createdAt, shiftId, recipients } = message;
  const t = useT();
  const format = useFormat();
  const namesOf = (hasRead: boolean): string[] =>
    recipients.filter(each => each.read === hasRead).map(({ name }) => name);
  const [read, unread] = [namesOf(true), namesOf(false)];
  const audience = shiftId ? (
    <TextLink
      to="/shifts/$id"
      params={{ id: shiftId }}
      search={{ tab: 'messages' }}
    >
      {t('messages.toShift')}
    </TextLink>
  ) : (
    <span>{t('messages.toEvent')}</span>
  );

  return (
    <Card>
      <Group gap="sm" fz="sm" c="dimmed">
        <time dateTime={createdAt}>{format.dateTime(createdAt)}</time>
        {showsAudience && audience}
        <Group ml="auto">
          <StatusPill
            tone={read.length > 0 && unread.length === 0 ? 'accent' : 'warning'}
          >
            {recipients.length > 0
              ? t('messages.readBy', {
                  read: read.length,
                  all: recipients.length,
                })
              : t('messages.nobody')}
          </StatusPill>
        </Group>
      </Group>
      <TypedText>{body}</TypedText>
      <Facts
        facts={[
          [t('messages.unread'), unread.join(', ')],
          [t('messages.read'), read.join(', ')],
        ]}
      />
    </Card>
  );
}

interface MessagesProps {
  subject: Subject;
  /** How many are booked. */
  people: number;
}

export function Messages({
  subject,
  people,
}: MessagesProps): React.JSX.Element {
  const t = useT();
  const openDialog = useOpenDialog();
  const to = idOf(subject);
  const write = people > 0 && (
    <Button
      variant="default"
      leftSection={<MessageSquare />}
      onClick={() =>
        openDialog(close => (
          <MessageDialog to={to} count={people} onClose={close} />
        ))
      }
    >
      {t('messages.write')}
    </Button>
  );
  return (
    <Loaded query={useAll(api.listMessages, { query: to })}>
      {messages =>
        messages.length === 0 ? (
          <EmptyState
            icon={MessageSquare}
            tone="muted"
            title={t('messages.empty')}
            action={write}
          >
            {t('messages.emptyDetail')}
          </EmptyState>
        ) : (
          <Stack gap="sm" maw={820}>
            <Group>{write}</Group>
            {messages.map(message => (
              <MessageCard
                key={message.id}
                message={message}
                showsAudience={subject.kind === 'event'}
              />
            ))}
          </Stack>
        )
      }
    </Loaded>
  );
}
