import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-items/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useSignedIn } from '../../hooks/useSignedIn';
import { DeletionSheet } from './DeletionSheet';

export function DeletionRow(): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const requestedAt = useSignedIn().profile.deletionRequestedAt;
  const [open, setOpen] = useState(false);
  const date = requestedAt ? format.date(requestedAt, 'dated') : undefined;
  return (
    <>
      <ListRow
        icon={Trash}
        title={t(
          date ? 'profile.deletion.requested' : 'profile.deletion.title',
        )}
        detail={date}
        onPress={() => setOpen(true)}
      />
      {open && <DeletionSheet onClose={() => setOpen(false)} />}
    </>
  );
}
