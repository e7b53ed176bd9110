import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';

interface QueryButtonProps {
  shiftId: string;
  quiet?: boolean;
}

export function QueryButton({
  shiftId,
  quiet,
}: QueryButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      small
      variant={quiet ? 'quiet' : 'secondary'}
      label={t('pay.query.title')}
      onPress={() => navigate('HoursQuery', { shiftId })}
    />
  );
}
