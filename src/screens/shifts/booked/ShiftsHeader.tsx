import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Initials } from '../../../components/badges/Initials';
import { IconButton } from '../../../components/buttons/IconButton';
import { RefreshButton } from '../../../components/buttons/RefreshButton';
import { Tappable } from '../../../components/buttons/Tappable';
import { Deferred } from '../../../components/layout/Deferred';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { useToday } from '../../../hooks/useToday';
import { selectIsOnline } from '../../../redux/selectors/connection';
import { HEADER_HEIGHT, radius, space, TARGET } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { capitalised } from '../../../utils/capitalised';
import { InboxBell } from '../../inbox/InboxBell';

export function useShiftsHeaderHeight(): number {
  return useSafeAreaInsets().top + HEADER_HEIGHT;
}

interface ShiftsHeaderProps {
  scrolled: Animated.Value;
}

/** Lies over the map, and gains a background as the list scrolls under it. */
export function ShiftsHeader({
  scrolled,
}: ShiftsHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { agency, profile } = useSignedIn();
  const format = useFormat();
  const today = useToday();
  const online = useAppSelector(selectIsOnline);
  const isCompact = useIsCompact();
  const height = useShiftsHeaderHeight();
  const opacity = scrolled.interpolate({
    inputRange: [0, HEADER_HEIGHT],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.header, { height }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.ground,
          { backgroundColor: colors.page, borderColor: colors.line, opacity },
        ]}
      />
      <Row gap="xs" style={styles.bar}>
        {!isCompact && (
          <Tappable
            style={styles.person}
            aria-label={t(online ? 'shifts.you.online' : 'shifts.you.offline')}
            onPress={() => navigation.navigate('Home', { screen: 'Profile' })}
          >
            <Initials person={profile} size={TARGET} />
            <View
              style={[
                styles.dot,
                {
                  backgroundColor: online ? colors.accentFill : colors.warning,
                  borderColor: colors.page,
                },
              ]}
            />
          </Tappable>
        )}
        <Stack grow>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {capitalised(format.day(today))}
          </Text>
          <Text
            variant="detail"
            color="muted"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {agency.name}
          </Text>
        </Stack>
        <IconButton
          icon={CalendarDays}
          label={t('calendar.show')}
          onPress={() => navigation.navigate('Calendar')}
        />
        <RefreshButton />
        <View style={styles.bell}>
          <Deferred>
            <InboxBell />
          </Deferred>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
  },
  ground: { borderBottomWidth: StyleSheet.hairlineWidth },
  bar: { height: HEADER_HEIGHT, paddingLeft: space.lg, paddingRight: space.sm },
  bell: { width: TARGET },
  person: { marginRight: space.sm },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
