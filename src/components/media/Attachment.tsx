import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { MediaSource } from '../../hooks/useMediaUri';
import { isKeptFile } from '../../redux/types/outbox';
import { space, TARGET } from '../../themes/metrics';
import { IconDisc } from '../badges/IconDisc';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { StoredImage } from './StoredImage';

const MEGABYTE = 1024 * 1024;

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
  const format = useFormat();
  const file = isKeptFile(source) ? source : undefined;
  if ((file?.mimeType ?? mimeType) !== 'application/pdf') {
    return (
      <StoredImage large source={source} label={label} style={styles.photo} />
    );
  }
  return (
    <Card style={styles.pdf}>
      <Row gap="md">
        <IconDisc steady icon={FileText} tone="info" />
        <Stack grow>
          <Text variant="strong" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {file?.originalName ?? fileName ?? t('common.file.pdfName')}
          </Text>
          {file && (
            <Text variant="detail" color="muted">
              {t('common.file.megabytes', {
                size: format.decimal(
                  String(Math.max(0.01, file.size / MEGABYTE)),
                ),
              })}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 200 },
  pdf: { paddingRight: TARGET + space.lg },
});
