import { StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  /** A total or a count, at the right. */
  detail?: string;
}

export function SectionHeader({
  title,
  detail,
}: SectionHeaderProps): React.JSX.Element {
  return (
    <Row spread wrap style={styles.header}>
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm },
});
