import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import type { Glyph } from '../text/Icon';
import { LeadingIcon } from '../text/LeadingIcon';
import { Text } from '../text/Text';

const ICONS: Record<Tone, Glyph> = {
  muted: Info,
  info: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  /** Without one nothing is drawn, so an action's `error` can be passed as it is. */
  message: string | null | undefined;
  tone?: Tone;
  title?: string;
  icon?: Glyph;
  /** Actions, beneath the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'danger',
  title,
  icon,
  children,
}: NoticeProps): React.JSX.Element | null {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? message : null);
  if (!message) {
    return null;
  }
  return (
    <Row
      top
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <LeadingIcon glyph={icon ?? ICONS[tone]} color={tone} />
      <Stack grow gap="sm">
        <Stack>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="detail">{message}</Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
});
