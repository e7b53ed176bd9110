import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUnreadIds } from '../../redux/selectors/inbox';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

const MAX_COUNTED = 99;

export function InboxBell(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unread = useAppSelector(state => selectUnreadIds(state).length);
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? t('inbox.bell', { unread }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {unread > 0 && (
        <View style={[styles.count, { backgroundColor: colors.accentFill }]}>
          <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
            {unread > MAX_COUNTED ? `${MAX_COUNTED}+` : unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
});
