import type { Role } from 'react-native';
import { MAX_SCALE, typography } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { useFontScale } from '../../themes/text-scaling';
import { Row } from '../layout/Row';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 16;

interface FactProps {
  icon: Glyph;
  color?: keyof Palette;
  role?: Role;
  children: string;
}

/** One short line, after an icon. */
export function Fact({
  icon,
  color = 'muted',
  role,
  children,
}: FactProps): React.JSX.Element {
  const line =
    typography.detail.lineHeight * Math.min(useFontScale(), MAX_SCALE);
  return (
    <Row top role={role}>
      <Icon
        glyph={icon}
        size={ICON_SIZE}
        color={color}
        marginTop={(line - ICON_SIZE) / 2}
      />
      <Text variant="detail" color={color}>
        {children}
      </Text>
    </Row>
  );
}
