import { Anchor } from '@mantine/core';
import { AuthenticatorSetup } from '../../components/authenticator/AuthenticatorSetup';
import { useSession } from '../../lib/session';
import { Entrance } from './Entrance';
import { useT } from './locale';
import { useSignOut } from './sign-out';

export function AuthenticatorRequiredPage(): React.JSX.Element {
  const t = useT();
  const signOut = useSignOut();
  return (
    <Entrance
      title={t('authenticator.title')}
      intro={t('authenticator.intro', { agency: useSession().agency.name })}
      links={
        <Anchor component="button" onClick={signOut}>
          {t('signOut')}
        </Anchor>
      }
    >
      <AuthenticatorSetup />
    </Entrance>
  );
}
