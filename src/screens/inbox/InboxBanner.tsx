import { type InboxNotification, notificationText } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusPill } from '../../components/badges/StatusPill';
import { IconButton } from '../../components/buttons/IconButton';
import { Tappable } from '../../components/buttons/Tappable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEntrance } from '../../hooks/useEntrance';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import {
  selectBanner,
  selectOthersInBanner,
} from '../../redux/selectors/alerts';
import {
  HEADER_HEIGHT,
  radius,
  space,
  TIGHT_SCALE,
} from '../../themes/metrics';
import { MaxScaleContext } from '../../themes/text-scaling';
import { useTheme } from '../../themes/theme';
import { NotificationContent } from './NotificationContent';
import { useOpenNotification } from './useOpenNotification';

const SHOWN_MS = 8000;

interface BannerProps {
  notification: InboxNotification;
}

function Banner({ notification }: BannerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { inbox, clock } = useServices();
  const { top } = useSafeAreaInsets();
  const offset = useEntrance(-space.xl);
  const { navigate } = useNavigation();
  const others = useAppSelector(selectOthersInBanner);
  const open = useOpenNotification(notification);
  const { title, body } = notificationText(notification, useFormat());
  useAnnouncement(`${title}. ${body}`);
  useEffect(() => clock.after(SHOWN_MS, inbox.dismissBanner), [clock, inbox]);

  return (
    <Animated.View
      role="alert"
      style={[
        styles.banner,
        {
          top: top + HEADER_HEIGHT,
          backgroundColor: dark ? colors.control : colors.raised,
          borderColor: colors.line,
          transform: [{ translateY: offset }],
        },
      ]}
    >
      <Tappable
        style={styles.face}
        onPress={() => {
          inbox.dismissBanner();
          if (others > 0) {
            navigate('Inbox');
          } else {
            open();
          }
        }}
      >
        <MaxScaleContext value={TIGHT_SCALE}>
          <NotificationContent brief notification={notification}>
            {others > 0 && (
              <StatusPill tone="accent" label={t('inbox.others', { others })} />
            )}
          </NotificationContent>
        </MaxScaleContext>
      </Tappable>
      <IconButton
        icon={X}
        color="muted"
        label={t('common.close')}
        onPress={inbox.dismissBanner}
      />
    </Animated.View>
  );
}

/** A notification that has just reached the phone. It stays in the inbox after it goes. */
export function InboxBanner(): React.JSX.Element | null {
  const notification = useAppSelector(selectBanner);
  return (
    notification && <Banner key={notification.id} notification={notification} />
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.sheet,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
  },
  face: { flex: 1, padding: space.md, paddingRight: 0 },
});
