import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonWarning } from '../../components/feedback/ButtonWarning';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../redux/selectors/connection';

interface ChangeButtonsProps {
  id: string;
}

/** For a document that the agency has yet to review. */
export function ChangeButtons({ id }: ChangeButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { documents } = useServices();
  const toast = useToast();
  const online = useAppSelector(selectIsOnline);
  const [asking, setAsking] = useState(false);
  return (
    <Stack gap="sm">
      {!online && (
        <ButtonWarning>{t('documents.withdraw.offline')}</ButtonWarning>
      )}
      <Row wrap>
        <Button
          grow
          variant="danger"
          label={t('documents.withdraw.action')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
        <Button
          grow
          variant="secondary"
          label={t('common.edit')}
          onPress={() => navigate('DocumentForm', { replacesId: id })}
        />
      </Row>
      {asking && (
        <ConfirmSheet
          danger
          title={t('documents.withdraw.title')}
          message={t('documents.withdraw.message')}
          confirmLabel={t('documents.withdraw.confirm')}
          onConfirm={() =>
            documents
              .withdraw(id)
              .then(() => toast(t('documents.withdraw.done')))
          }
          onClose={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}
