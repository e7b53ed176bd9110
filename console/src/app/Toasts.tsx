import { MantineThemeProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { useT } from './locale';

export function Toasts(): React.JSX.Element {
  const t = useT();
  const closeButtonProps = { 'aria-label': t('dismiss'), radius: 'xl' };
  return (
    <MantineThemeProvider
      theme={{
        components: { Notification: { defaultProps: { closeButtonProps } } },
      }}
    >
      <Notifications
        position="top-center"
        containerWidth={380}
        limit={3}
        data-screen-only
      />
    </MantineThemeProvider>
  );
}
