import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, space } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

interface ScreenHeaderProps {
  title: string;
  /** A tab's header has a large title and no way back. */
  tab?: boolean;
  /** Icon buttons, at the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  tab,
  children,
}: ScreenHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      gap="xs"
      style={[styles.header, tab && styles.tab, { marginTop: top }]}
    >
      {!tab && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Text
        role="heading"
        variant={tab ? 'display' : 'title'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={2}
        grow
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    padding: space.sm,
    paddingLeft: space.xs,
  },
  tab: { paddingLeft: space.lg },
});
