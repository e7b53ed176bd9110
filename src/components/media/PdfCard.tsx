import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import type { MediaSource } from '../../hooks/useMediaUri';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../redux/selectors/connection';
import { isKeptFile } from '../../redux/types/outbox';
import { space, TARGET } from '../../themes/metrics';
import { IconDisc } from '../badges/IconDisc';
import { Notice } from '../feedback/Notice';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

const MEGABYTE = 1024 * 1024;

interface PdfCardProps {
  source: MediaSource;
  name: string;
}

/** Opens in the system's viewer. */
export function PdfCard({ source, name }: PdfCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { media } = useServices();
  const online = useAppSelector(selectIsOnline);
  const [hasViewer, setHasViewer] = useState(true);
  const open = useAction(
    () => media.openPdf(source, name).then(setHasViewer),
    String(online),
  );
  return (
    <Stack gap="sm">
      <Card style={styles.card} onPress={open.run}>
        <Row gap="md">
          <IconDisc steady icon={FileText} tone="info" />
          <Stack grow>
            <Text
              variant="strong"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
            <Row wrap>
              <Text variant="label" color="accent">
                {t(open.busy ? 'common.file.opening' : 'common.file.open')}
              </Text>
              {isKeptFile(source) && (
                <Text variant="detail" color="muted">
                  {t('common.file.megabytes', {
                    size: format.decimal(
                      String(Math.max(0.01, source.size / MEGABYTE)),
                    ),
                  })}
                </Text>
              )}
            </Row>
          </Stack>
        </Row>
      </Card>
      <Notice message={hasViewer ? open.error : t('common.file.noViewer')} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: TARGET + space.lg },
});
