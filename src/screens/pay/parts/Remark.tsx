import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../components/layout/Stack';
import { Fact } from '../../../components/text/Fact';
import { space } from '../../../themes/metrics';

interface RemarkProps {
  message: string;
  /** The person may be short of money unless they act. */
  urgent?: boolean;
  /** What they can do about it. */
  children?: ReactNode;
}

/** Beneath an `AmountRow`: why its amount is not what one would expect. */
export function Remark({
  message,
  urgent,
  children,
}: RemarkProps): React.JSX.Element {
  return (
    <Stack gap="md" style={styles.remark}>
      <Fact
        icon={urgent ? TriangleAlert : Info}
        color={urgent ? 'warning' : 'muted'}
      >
        {message}
      </Fact>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  remark: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
