import { TextLink } from '../../components/display/links';
import { Entrance } from './Entrance';
import { useT } from './locale';
import { NewPasswordForm } from './NewPasswordForm';

export function InvitationPage(): React.JSX.Element {
  const t = useT();
  // The link holds these after its `#`, which no server or log ever sees.
  const { email, code } = Object.fromEntries(
    new URLSearchParams(location.hash.slice(1)),
  );
  return (
    <Entrance
      title={t('invitation.title')}
      intro={t('invitation.intro')}
      links={<TextLink to="/">{t('back')}</TextLink>}
    >
      <NewPasswordForm
        email={email}
        code={code}
        submitLabel={t('invitation.submit')}
      />
    </Entrance>
  );
}
