import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../components/badges/status-looks';
import { StatusPill } from '../../components/badges/StatusPill';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { QualificationView } from '../../redux/selectors/qualifications';
import { useDocumentViews } from './useDocumentViews';

interface QualificationRowProps {
  qualification: QualificationView;
}

function QualificationRow({
  qualification,
}: QualificationRowProps): React.JSX.Element {
  const { id, name, status, requiredOfEveryone } = qualification;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isCompact = useIsCompact();
  const standing = status === 'valid' ? 'approved' : status;
  const sent = standing === 'approved' || standing === 'pending';
  const proof = useDocumentViews().find(
    view => view.document.qualificationId === id && view.standing === standing,
  );
  const label = t(`documents.standings.${standing}`);
  const look =
    standing === 'missing'
      ? ({
          tone: requiredOfEveryone ? 'warning' : 'muted',
          icon: Plus,
        } as const)
      : STATUS_LOOKS[standing];
  return (
    <ListRow
      title={name}
      detail={[
        isCompact && label,
        status === 'valid' && !proof && t('documents.seenByAgency'),
      ]
        .filter(Boolean)
        .join('\n')}
      onPress={() =>
        sent && proof
          ? navigate('Document', { id: proof.id })
          : navigate('DocumentForm', { qualificationId: id })
      }
    >
      {!isCompact && <StatusPill {...look} label={label} />}
    </ListRow>
  );
}

interface QualificationRowsProps {
  title: string;
  qualifications: readonly QualificationView[];
}

/** What the agency asks for. Each row leads to the document that proves it, or else to its upload. */
export function QualificationRows({
  title,
  qualifications,
}: QualificationRowsProps): React.JSX.Element {
  return (
    <RowGroup title={title}>
      {qualifications.map(each => (
        <QualificationRow key={each.id} qualification={each} />
      ))}
    </RowGroup>
  );
}
