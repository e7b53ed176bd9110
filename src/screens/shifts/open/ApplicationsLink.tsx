import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { selectAppliedShifts } from '../../../redux/selectors/shifts';
import { selectStageOf } from '../../../redux/selectors/stage';

export function ApplicationsLink(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const stageOf = useAppSelector(selectStageOf);
  const waiting = useAppSelector(selectAppliedShifts).filter(
    shift => stageOf(shift, now) === 'applied',
  ).length;
  return (
    <RowGroup>
      <ListRow
        icon={ClipboardList}
        title={t('shifts.applications.title')}
        onPress={() => navigation.navigate('Applications')}
        detail={
          waiting > 0
            ? t('shifts.applications.waiting', { waiting })
            : undefined
        }
      />
    </RowGroup>
  );
}
