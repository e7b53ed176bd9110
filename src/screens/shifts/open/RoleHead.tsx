import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { space } from '../../../themes/metrics';
import { Needs } from '../parts/Needs';
import { useShiftWords } from '../parts/useShiftWords';
import type { RoleGroup } from './rows';

interface RoleHeadProps {
  group: RoleGroup;
}

/** The top of a role's card: what its shifts have in common. */
export const RoleHead = memo(function RoleHeadView({
  group: { shifts, samePlace, sameRate },
}: RoleHeadProps): React.JSX.Element {
  const words = useShiftWords();
  const [first] = shifts;
  return (
    <Card style={styles.head}>
      <Stack>
        <Row spread wrap style={styles.headline}>
          <Text role="heading" aria-level={2} variant="heading">
            {first.role}
          </Text>
          {sameRate && <Text variant="strong">{words.rate(first)}</Text>}
        </Row>
        {samePlace && (
          <Text variant="detail" color="muted" numberOfLines={4}>
            {first.title === first.eventName
              ? first.venueName
              : `${first.title} · ${first.venueName}`}
          </Text>
        )}
      </Stack>
      <Needs shifts={shifts} />
    </Card>
  );
});

const styles = StyleSheet.create({
  head: {
    paddingBottom: space.md,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  headline: { rowGap: 0 },
});
