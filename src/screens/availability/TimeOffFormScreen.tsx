import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import type { ScreenProps } from '../../types/routes';
import { TimeOffForm } from './TimeOffForm';

export function TimeOffFormScreen(
  props: ScreenProps<'TimeOffForm'>,
): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('availability.timeOff.request')} />}
    >
      <TimeOffForm {...props} />
    </ScreenFrame>
  );
}
