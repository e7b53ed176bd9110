import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { useSelectorNow } from '../../../hooks/useNow';
import {
  selectUnansweredShifts,
  selectWaitingListShifts,
} from '../../../redux/selectors/agenda';

export function ApplicationsLink(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useSelectorNow(selectUnansweredShifts).length;
  const listed = useSelectorNow(selectWaitingListShifts).length;
  return (
    <RowGroup>
      <ListRow
        icon={ClipboardList}
        title={t('shifts.applications.title')}
        onPress={() => navigation.navigate('Applications')}
        detail={[
          waiting > 0 && t('shifts.applications.waiting', { waiting }),
          listed > 0 && t('shifts.applications.listed', { listed }),
        ]
          .filter(Boolean)
          .join('\n')}
      />
    </RowGroup>
  );
}
