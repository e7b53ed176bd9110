import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-items/ListRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectOtherAgency } from '../../redux/selectors/agencies';

export function OtherAgencyRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { agencies } = useServices();
  const other = useAppSelector(selectOtherAgency);
  if (!other) {
    return (
      <ListRow
        icon={CirclePlus}
        title={t('agencies.add')}
        detail={t('agencies.addDetail')}
        onPress={agencies.showOther}
      />
    );
  }
  const { name, standing } = other;
  const note = standing !== 'signed_in' && t(`agencies.standing.${standing}`);
  return (
    <ListRow
      icon={ArrowLeftRight}
      title={t('agencies.switch')}
      detail={[name, note].filter(Boolean).join('\n')}
      onPress={agencies.showOther}
    />
  );
}
