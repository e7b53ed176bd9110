import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Tone } from '../../themes/palettes';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { type Glyph, Icon } from '../text/Icon';
import { LeadingIcon } from '../text/LeadingIcon';
import { Text } from '../text/Text';

interface PromptProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  message: string;
  onPress: () => void;
}

/** A card that leads to something which waits for the person. */
export function Prompt({
  icon,
  tone,
  title,
  message,
  onPress,
}: PromptProps): React.JSX.Element {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <LeadingIcon glyph={icon} color={tone} />
        <Stack grow>
          <Text numberOfLines={2}>{title}</Text>
          <Text variant="detail" color={tone}>
            {message}
          </Text>
        </Stack>
        <Icon glyph={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
