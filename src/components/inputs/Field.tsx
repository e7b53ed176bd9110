import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../themes/metrics';
import { Row } from '../layout/Row';
import { RevealContext } from '../layout/RevealingScroll';
import { Fact } from '../text/Fact';
import { Text } from '../text/Text';

export interface Labelling {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Counts the form's submissions, so that an error which outlasts one is scrolled to again. */
  attempt?: number;
}

interface FieldProps extends Labelling {
  children: ReactNode;
}

/** The label above any input, and its hint or error beneath. */
export function Field({
  label,
  optional,
  hint,
  error,
  attempt,
  children,
}: FieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  useAnnouncement(error && `${label}: ${error}`);
  useEffect(() => {
    if (error && frame.current) {
      reveal(frame.current);
    }
  }, [error, attempt, reveal]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <Row spread wrap>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="detail" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Fact role="alert" icon={CircleAlert} color="danger">
          {error}
        </Fact>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
