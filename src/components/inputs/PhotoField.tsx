import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeptFile } from '../../device/files';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { type FileSource, useFilePicker } from '../../hooks/useFilePicker';
import type { MediaSource } from '../../hooks/useMediaUri';
import { usePermission } from '../../hooks/usePermission';
import { space } from '../../themes/metrics';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Stack } from '../layout/Stack';
import { Attachment } from '../media/Attachment';
import { PermissionSheet } from '../sheets/PermissionSheet';
import { Field, type Labelling } from './Field';
import { SourceTile } from './SourceTile';

const PHOTO_SOURCES: FileSource[] = ['camera', 'library'];
const ALL_SOURCES: FileSource[] = [...PHOTO_SOURCES, 'pdf'];

interface PhotoFieldProps extends Labelling {
  value: MediaSource | null | undefined;
  onChange: (value: KeptFile | null) => void;
  /** A PDF will do as well. */
  orPdf?: boolean;
  /** Describes the file, while the value is a media key. */
  stored?: { mimeType: string; fileName: string | null };
}

export function PhotoField({
  value,
  onChange,
  orPdf,
  stored,
  ...labelling
}: PhotoFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const camera = usePermission('camera');
  const picker = useFilePicker(onChange);
  const settings = useAction(permissions.openSettings);
  const [asking, setAsking] = useState(false);
  const { label } = labelling;
  const error = picker.error ?? labelling.error;
  const described = typeof value === 'string' ? stored : undefined;

  function pickFrom(source: FileSource): void {
    Keyboard.dismiss();
    if (source === 'camera' && camera.status !== 'granted') {
      setAsking(true);
    } else {
      void picker.pick(source);
    }
  }

  return (
    <Stack gap="sm">
      <Field
        {...labelling}
        error={error}
        hint={value ? undefined : labelling.hint}
      >
        {value ? (
          <View>
            <Attachment
              source={value}
              label={label}
              mimeType={described?.mimeType}
              fileName={described?.fileName}
            />
            <View style={styles.remove}>
              <IconButton
                icon={X}
                fill="control"
                label={t('common.file.remove', { label })}
                onPress={() => onChange(null)}
              />
            </View>
          </View>
        ) : (
          <View
            aria-busy={picker.busy}
            style={[styles.sources, picker.busy && styles.busy]}
          >
            {(orPdf ? ALL_SOURCES : PHOTO_SOURCES).map(source => (
              <SourceTile
                key={source}
                source={source}
                label={label}
                faulty={Boolean(error)}
                narrow={orPdf}
                onPress={() => pickFrom(source)}
              />
            ))}
          </View>
        )}
      </Field>
      {picker.denied && (
        <Button
          small
          variant="secondary"
          label={t('common.openSettings')}
          onPress={settings.run}
        />
      )}
      {asking && (
        <PermissionSheet
          permission={camera}
          onGranted={() => picker.pick('camera').then(() => setAsking(false))}
          onClose={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  busy: { opacity: 0.6 },
  remove: { position: 'absolute', top: space.lg, right: space.md },
});
