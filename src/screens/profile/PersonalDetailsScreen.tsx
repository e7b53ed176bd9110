import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import type { ScreenProps } from '../../types/routes';
import { PersonalDetailsForm } from './PersonalDetailsForm';

export function PersonalDetailsScreen(
  props: ScreenProps<'PersonalDetails'>,
): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<ScreenHeader title={t('profile.details.title')} />}>
      <PersonalDetailsForm {...props} />
    </ScreenFrame>
  );
}
