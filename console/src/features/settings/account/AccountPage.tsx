import {
  Button,
  Group,
  Input,
  SegmentedControl,
  Text,
  useMantineColorScheme,
} from '@mantine/core';
import { api } from '../../../api';
import { AuthenticatorSetup } from '../../../components/authenticator/AuthenticatorSetup';
import { StatusPill } from '../../../components/display/StatusPill';
import { Page } from '../../../components/layout/Page';
import { Section } from '../../../components/layout/Section';
import { Dialog } from '../../../components/overlays/Dialog';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { LANGUAGE_OPTIONS } from '../../../lib/languages';
import { useSession } from '../../../lib/session';
import { useWrite } from '../../../lib/write';
import { useT } from './locale';
import { NameForm } from './NameForm';
import { PasswordForm } from './PasswordForm';
import { RemoveAuthenticatorForm } from './RemoveAuthenticatorForm';

const THEMES = ['auto', 'light', 'dark'] as const;

export function AccountPage(): React.JSX.Element {
  const t = useT();
  const { staff, agency } = useSession();
  const openDialog = useOpenDialog();
  const editMe = useWrite(api.editMe);
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  function opener(
    title: string,
    Step: React.ComponentType<{ onDone: () => void }>,
  ): React.JSX.Element {
    return (
      <Button
        variant="default"
        onClick={() =>
          openDialog(close => (
            <Dialog title={title} onClose={close}>
              <Step onDone={close} />
            </Dialog>
          ))
        }
      >
        {title}
      </Button>
    );
  }

  return (
    <Page
      title={t('title')}
      description={t('intro', {
        email: staff.email,
        role: t(`common.roles.${staff.role}`),
        agency: agency.name,
      })}
      layout="narrow"
    >
      <Section aside title={t('profile')} description={t('profileHint')}>
        <Group justify="space-between">
          <Text fw={500}>{staff.name}</Text>
          {opener(t('rename'), NameForm)}
        </Group>
      </Section>
      <Section aside title={t('display')} description={t('displayHint')}>
        <Group gap="lg">
          <Input.Wrapper label={t('language')} labelElement="div">
            <SegmentedControl
              display="flex"
              aria-label={t('language')}
              data={LANGUAGE_OPTIONS}
              value={staff.language}
              onChange={language => editMe.run({ body: { language } })}
            />
          </Input.Wrapper>
          <Input.Wrapper label={t('theme')} labelElement="div">
            <SegmentedControl
              display="flex"
              aria-label={t('theme')}
              data={THEMES.map(value => ({
                value,
                label: t(`themes.${value}`),
              }))}
              value={colorScheme}
              onChange={setColorScheme}
            />
          </Input.Wrapper>
        </Group>
      </Section>
      <Section
        aside
        title={t('password.title')}
        description={t('password.hint')}
      >
        <Group justify="space-between">
          <Text c="dimmed" lts={2} aria-hidden>
            ••••••••••
          </Text>
          {opener(t('password.change'), PasswordForm)}
        </Group>
      </Section>
      <Section
        aside
        title={t('authenticator.title')}
        description={t('authenticator.hint')}
      >
        <Group justify="space-between">
          <StatusPill tone={staff.hasAuthenticator ? 'accent' : 'muted'}>
            {t(
              staff.hasAuthenticator ? 'authenticator.on' : 'authenticator.off',
            )}
          </StatusPill>
          {staff.hasAuthenticator
            ? opener(t('authenticator.remove'), RemoveAuthenticatorForm)
            : opener(t('authenticator.add'), AuthenticatorSetup)}
        </Group>
      </Section>
    </Page>
  );
}
