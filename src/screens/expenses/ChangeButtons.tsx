import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonWarning } from '../../components/feedback/ButtonWarning';
import { Row } from '../../components/layout/Row';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../redux/selectors/connection';

interface ChangeButtonsProps {
  id: string;
}

/** Edit and delete, for an expense that the server has and nobody has reviewed. */
export function ChangeButtons({ id }: ChangeButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { expenses } = useServices();
  const toast = useToast();
  const online = useAppSelector(selectIsOnline);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {!online && <ButtonWarning>{t('common.needsConnection')}</ButtonWarning>}
      <Row wrap>
        <Button
          grow
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
        <Button
          grow
          variant="secondary"
          icon={Pencil}
          label={t('common.edit')}
          disabled={!online}
          onPress={() => navigate('ExpenseForm', { id })}
        />
      </Row>
      {asking && (
        <ConfirmSheet
          danger
          title={t('expenses.remove.title')}
          message={t('expenses.remove.message')}
          confirmLabel={t('expenses.remove.confirm')}
          onConfirm={async () => {
            await expenses.delete(id);
            toast(t('expenses.remove.done'));
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
