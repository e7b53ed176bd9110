import { IconDisc } from '../badges/IconDisc';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import type { Glyph } from '../text/Icon';
import { Text } from '../text/Text';

/** Longer than this, a title in the largest type would take over the screen. */
const SHORT = 16;

interface RecordHeadingProps {
  icon: Glyph;
  kind?: string;
  title: string;
}

export function RecordHeading({
  icon,
  kind,
  title,
}: RecordHeadingProps): React.JSX.Element {
  return (
    <Row gap="md">
      <Stack grow>
        {kind ? (
          <Text variant="label" color="muted" numberOfLines={2}>
            {kind}
          </Text>
        ) : null}
        <Text
          role="heading"
          aria-level={2}
          variant={title.length > SHORT ? 'title' : 'display'}
        >
          {title}
        </Text>
      </Stack>
      <IconDisc icon={icon} tone="muted" />
    </Row>
  );
}
