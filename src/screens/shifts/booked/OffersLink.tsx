import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Prompt } from '../../../components/list-items/Prompt';
import { useSelectorNow } from '../../../hooks/useNow';
import { selectOfferedShifts } from '../../../redux/selectors/offers';

export function OffersLink(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = useDeferredValue(useSelectorNow(selectOfferedShifts).length);
  return count === 0 ? null : (
    <Prompt
      icon={CalendarPlus}
      tone="accent"
      title={t('shifts.offers.count', { count })}
      message={t('shifts.offers.hurry')}
      onPress={() => navigate('Home', { screen: 'Open' })}
    />
  );
}
