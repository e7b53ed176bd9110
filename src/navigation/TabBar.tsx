import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Tappable } from '../components/buttons/Tappable';
import { Deferred } from '../components/layout/Deferred';
import { type Glyph, Icon } from '../components/text/Icon';
import { Text } from '../components/text/Text';
import { radius, space } from '../themes/metrics';
import { useTheme } from '../themes/theme';
import type { TabRoutes } from '../types/routes';
import { ClockButton } from './ClockButton';

const ICONS: Record<keyof TabRoutes, Glyph> = {
  Shifts: CalendarCheck,
  Open: Search,
  Pay: Wallet,
  Profile: UserRound,
};

const HEIGHT = 64;
/** How far the round button stands above the bar. The screen ends above it, so that it covers nothing. */
const RAISE = 14;
const DIP_WIDTH = 80;

/** The bar's outline, whose sides and foot lie just off the screen. */
function outline(width: number, height: number): string {
  const middle = width / 2;
  return `M-1 1H${middle - 49}q13 0 13 15a36 36 0 0 0 72 0q0 -15 13 -15H${width + 1}V${height + 1}H-1Z`;
}

const Shape = memo(function ShapeView({
  height,
}: {
  height: number;
}): React.JSX.Element {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.shape}>
      <Svg width={width} height={height}>
        <Path
          d={outline(width, height)}
          fill={colors.bar}
          stroke={colors.line}
        />
      </Svg>
    </View>
  );
});

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: keyof TabRoutes;
  selected: boolean;
  beforeDip: boolean;
}

const Tab = memo(function TabView({
  routeKey,
  name,
  selected,
  beforeDip,
  navigation,
}: TabProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      style={[styles.tab, beforeDip && styles.beforeDip]}
      onPress={() => {
        navigation.emit({
          type: 'tabPress',
          target: routeKey,
          canPreventDefault: true,
        });
        navigation.navigate(name);
      }}
    >
      <View
        style={[
          styles.halo,
          selected && { backgroundColor: colors.accentTint },
        ]}
      >
        <Icon
          glyph={ICONS[name]}
          size={22}
          color={selected ? 'accent' : 'muted'}
        />
      </View>
      <Text
        variant="caption"
        color={selected ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Tappable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): React.JSX.Element {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Shape height={HEIGHT + insets.bottom} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeKey={route.key}
            name={route.name as keyof TabRoutes}
            selected={index === state.index}
            beforeDip={index === 1}
            navigation={navigation}
          />
        ))}
      </View>
      <View style={styles.action}>
        <Deferred>
          <ClockButton />
        </Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: RAISE },
  shape: { position: 'absolute', top: RAISE },
  tabs: { height: HEIGHT, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  beforeDip: { marginRight: DIP_WIDTH },
  halo: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  action: { position: 'absolute', top: 0, alignSelf: 'center' },
});
