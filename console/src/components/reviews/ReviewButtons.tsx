import type { TalentDocument } from '@callmark/contract';
import { useWrite } from '../../lib/write';
import { useOpenDialog } from '../overlays/dialogs';
import { LayerFooter } from '../overlays/LayerFooter';
import { DecisionButton } from './DecisionButton';
import { useT } from './locale';
import { RejectDialog, type ReviewTarget } from './RejectDialog';

interface ReviewButtonsProps extends ReviewTarget {
  /** Sent with a document's approval. */
  corrections?: Pick<TalentDocument, 'qualificationId' | 'expiresOn'>;
}

/** Approves the record as it is on screen, or asks why it is rejected. */
export function ReviewButtons({
  corrections,
  ...target
}: ReviewButtonsProps): React.JSX.Element {
  const t = useT();
  const openDialog = useOpenDialog();
  const { endpoint, record, name } = target;
  const approval = useWrite(endpoint, t('approved', { name }));
  return (
    <LayerFooter>
      <DecisionButton
        shortcut="D"
        disabled={approval.isPending}
        onDecide={() =>
          openDialog(close => <RejectDialog {...target} onClose={close} />)
        }
      >
        {t('reject')}
      </DecisionButton>
      <DecisionButton
        shortcut="A"
        loading={approval.isPending}
        onDecide={() =>
          approval.run({
            params: { id: record.id },
            body: {
              status: 'approved',
              seen: record.updatedAt,
              ...corrections,
            },
          })
        }
      >
        {t('approve')}
      </DecisionButton>
    </LayerFooter>
  );
}
