import { Button, Text } from '@mantine/core';
import { Dialog } from '../../components/overlays/Dialog';
import { restart, useSession } from '../../lib/session';
import { useT } from './locale';
import { SignInForm } from './SignInForm';

/** Covers the page without unmounting it, so that what was typed there is kept. */
export function SessionEndedDialog(): React.JSX.Element {
  const t = useT();
  return (
    <Dialog title={t('ended.title')}>
      <Text c="dimmed">{t('ended.intro')}</Text>
      <SignInForm returning={useSession()} />
      <Button variant="subtle" color="muted" onClick={restart}>
        {t('ended.other')}
      </Button>
    </Dialog>
  );
}
