import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../components/badges/status-looks';
import { StatusPill } from '../../components/badges/StatusPill';
import type { DocumentView } from '../../redux/selectors/documents';

interface DocumentPillProps {
  standing: DocumentView['standing'];
}

export function DocumentPill({
  standing,
}: DocumentPillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      {...STATUS_LOOKS[standing]}
      label={t(`documents.standings.${standing}`)}
    />
  );
}
