import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftControls } from '../../hooks/useDraftedForm';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Notice } from './Notice';

/** Heads a form that opened on an earlier draft, or that cannot keep one. */
export function DraftNotice({
  resumed,
  failed,
  restart,
}: DraftControls): React.JSX.Element | null {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (failed) {
    return <Notice tone="warning" message={t('forms.draftUnsaved')} />;
  }
  return resumed ? (
    <Notice tone="info" icon={FilePen} message={t('common.draft.resumed')}>
      <Row>
        <Button
          small
          variant="secondary"
          label={t('common.draft.restart')}
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <DiscardSheet onConfirm={restart} onClose={() => setAsking(false)} />
      )}
    </Notice>
  ) : null;
}
