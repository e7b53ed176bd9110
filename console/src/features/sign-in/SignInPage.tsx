import { TextLink } from '../../components/display/links';
import { Entrance } from './Entrance';
import { useT } from './locale';
import { SignInForm } from './SignInForm';

export function SignInPage(): React.JSX.Element {
  const t = useT();
  return (
    <Entrance
      title={t('title')}
      intro={t('intro')}
      links={
        <>
          <TextLink to="/reset">{t('forgot')}</TextLink>
          <TextLink to="/invitation">{t('invited')}</TextLink>
        </>
      }
    >
      <SignInForm />
    </Entrance>
  );
}
