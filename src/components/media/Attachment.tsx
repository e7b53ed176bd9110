import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MediaSource } from '../../hooks/useMediaUri';
import { isKeptFile } from '../../redux/types/outbox';
import { PdfCard } from './PdfCard';
import { StoredImage } from './StoredImage';

interface AttachmentProps {
  source: MediaSource;
  label: string;
  /** Needed with a media key, from which the type cannot be read. */
  mimeType?: string;
  fileName?: string | null;
}

/** A receipt, a document or a form's photo, across the screen's width. */
export function Attachment({
  source,
  label,
  mimeType,
  fileName,
}: AttachmentProps): React.JSX.Element {
  const { t } = useTranslation();
  const file = isKeptFile(source) ? source : undefined;
  if ((file?.mimeType ?? mimeType) !== 'application/pdf') {
    return (
      <StoredImage large source={source} label={label} style={styles.photo} />
    );
  }
  return (
    <PdfCard
      source={source}
      name={file?.originalName ?? fileName ?? t('common.file.pdfName')}
    />
  );
}

const styles = StyleSheet.create({
  photo: { height: 200 },
});
