import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Notice } from '../../components/feedback/Notice';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list-items/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { CalendarLink } from './CalendarLink';

/** The link outlives the sheet, so that closing it by mistake does not cost a new one. */
export function CalendarRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const [open, setOpen] = useState(false);
  const [url, setUrl] = useState<string>();
  const create = useAction(() => account.createCalendarFeed().then(setUrl));
  const title = t('profile.calendar.title');

  function close(): void {
    setOpen(false);
    create.reset();
  }

  return (
    <>
      <ListRow
        icon={CalendarSync}
        title={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={close}>
          <Stack gap="lg">
            {url ? (
              <CalendarLink url={url} />
            ) : (
              <>
                <Text color="muted">{t('profile.calendar.message')}</Text>
                <Notice tone="info" message={t('profile.calendar.endsOld')} />
              </>
            )}
            <OnlineButton
              variant={url ? 'quiet' : 'primary'}
              label={t(
                url ? 'profile.calendar.replace' : 'profile.calendar.create',
              )}
              action={create}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
