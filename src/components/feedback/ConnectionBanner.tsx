import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import {
  selectIsClockWrong,
  selectIsOnline,
  selectLastSyncedAt,
  selectSyncFailed,
} from '../../redux/selectors/connection';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

function useConnectionMessage(): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const online = useAppSelector(selectIsOnline);
  const failed = useAppSelector(selectSyncFailed);
  const syncedAt = useAppSelector(selectLastSyncedAt);
  if (online) {
    return failed ? t('common.syncFailed') : null;
  }
  if (syncedAt === null) {
    return t('common.offlineUnsynced');
  }
  const day = format.date(syncedAt);
  const time = format.time(syncedAt);
  return t('common.offline', {
    time: day === format.date(now) ? time : `${time}, ${day}`,
  });
}

/** Sits between a screen's header and its body, and draws nothing while all is well. */
export function ConnectionBanner(): React.JSX.Element | null {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const trouble = useConnectionMessage();
  const clockWrong = useAppSelector(selectIsClockWrong);
  const message = trouble ?? (clockWrong && t('common.clockWrong'));
  return message ? (
    <Row
      role="status"
      style={[styles.banner, { backgroundColor: colors.warningTint }]}
    >
      <Icon glyph={trouble ? CloudOff : Clock} size={16} color="warning" />
      <Text variant="label" color="warning" maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
