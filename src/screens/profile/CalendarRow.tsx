import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list-items/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../redux/selectors/connection';
import { CalendarLink } from './CalendarLink';

/** The link outlives the sheet, so that closing it by mistake does not cost a new one. */
export function CalendarRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const toast = useToast();
  const online = useAppSelector(selectIsOnline);
  const live = useSignedIn().profile.hasCalendarFeed;
  const [open, setOpen] = useState(false);
  const [url, setUrl] = useState<string>();
  const create = useAction(() =>
    account.createCalendarFeed().then(setUrl, (error: unknown) => {
      // If only the reply was lost, the link on the screen has ended.
      setUrl(undefined);
      throw error;
    }),
  );
  const end = useAction(async () => {
    await account.endCalendarFeed();
    setOpen(false);
    setUrl(undefined);
    toast(t('profile.calendar.ended'));
  });

  function show(): void {
    create.reset();
    end.reset();
    setOpen(true);
  }

  return (
    <>
      <ListRow
        icon={CalendarSync}
        title={t('profile.calendar.title')}
        detail={live ? t('profile.calendar.live') : undefined}
        onPress={show}
      />
      {open && (
        <Sheet
          title={t(`profile.calendar.${live ? 'liveTitle' : 'title'}`)}
          onClose={() => setOpen(false)}
        >
          <Stack gap="lg">
            {live && url ? (
              <CalendarLink url={url} />
            ) : (
              <Text color="muted">
                {t(`profile.calendar.${live ? 'liveMessage' : 'message'}`)}
              </Text>
            )}
            <Stack gap="sm">
              {live && (
                <ActionButton
                  variant="danger"
                  label={t('profile.calendar.end')}
                  disabled={!online}
                  action={end}
                />
              )}
              <OnlineButton
                variant={live ? 'quiet' : 'primary'}
                label={t(`profile.calendar.${live ? 'replace' : 'create'}`)}
                action={create}
              />
            </Stack>
          </Stack>
        </Sheet>
      )}
    </>
  );
}
