import type { Payment } from '@callmark/contract';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { insteadOf, useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { selectIsOnline } from '../../../redux/selectors/connection';

interface StatementButtonsProps {
  payment: Payment;
}

export function StatementButtons({
  payment,
}: StatementButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { statements } = useServices();
  const toast = useToast();
  const online = useAppSelector(selectIsOnline);
  const [hasViewer, setHasViewer] = useState(true);
  const open = useAction(async () => {
    save.reset();
    setHasViewer(await statements.open(payment));
  }, String(online));
  const save = useAction(async () => {
    open.reset();
    if (await statements.save(payment)) {
      toast(t('pay.statement.saved'));
    }
  }, String(online));

  return (
    <Stack gap="sm">
      <Row wrap>
        <Button
          small
          grow
          variant="secondary"
          icon={FileText}
          label={t('pay.statement.open')}
          disabled={!online}
          busy={open.busy}
          onPress={insteadOf(save, open)}
        />
        <Button
          small
          grow
          variant="secondary"
          icon={Download}
          label={t('pay.statement.save')}
          disabled={!online}
          busy={save.busy}
          onPress={insteadOf(open, save)}
        />
      </Row>
      <Text variant="detail" color="muted">
        {t(online ? 'pay.statement.note' : 'pay.statement.offline')}
      </Text>
      {!hasViewer && (
        <Notice tone="warning" message={t('pay.statement.noViewer')} />
      )}
      {online && <Notice message={open.error ?? save.error} />}
    </Stack>
  );
}
