import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useFormat } from '../../hooks/useFormat';
import { useSignedIn } from '../../hooks/useSignedIn';
import { DeletionSheet } from './DeletionSheet';
import { DownloadSheet } from './DownloadSheet';
import { SheetRow } from './SheetRow';

export function DataRows(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const requestedAt = useSignedIn().profile.deletionRequestedAt;
  const date = requestedAt && format.date(requestedAt, 'dated');
  return (
    <RowGroup title={t('profile.groups.data')}>
      <ListRow
        icon={ShieldCheck}
        title={t('profile.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SheetRow
        icon={Download}
        title={t('profile.download.title')}
        renderSheet={close => <DownloadSheet onClose={close} />}
      />
      <SheetRow
        icon={Trash}
        title={t('profile.deletion.title')}
        detail={date ? t('profile.deletion.requested', { date }) : undefined}
        renderSheet={close => <DeletionSheet onClose={close} />}
      />
    </RowGroup>
  );
}
