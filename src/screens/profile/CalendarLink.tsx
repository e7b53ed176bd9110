import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/useDevice';
import { useTheme } from '../../themes/theme';

interface CalendarLinkProps {
  url: string;
}

export function CalendarLink({ url }: CalendarLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { links } = useDevice();
  const [taken, setTaken] = useState(true);
  // Over https a calendar would import today's shifts once, and never follow them.
  const subscription = url.replace(/^https?:/, 'webcal:');
  return (
    <>
      <Text color="muted">{t('profile.calendar.ready')}</Text>
      <Card style={{ backgroundColor: colors.field }}>
        <Text variant="detail" selectable>
          {url}
        </Text>
      </Card>
      {!taken && (
        <Notice tone="warning" message={t('profile.calendar.notTaken')} />
      )}
      <Stack gap="sm">
        <Button
          icon={CalendarPlus}
          label={t('profile.calendar.subscribe')}
          onPress={() => links.open(subscription).then(setTaken)}
        />
        <Button
          variant="secondary"
          icon={Share}
          label={t('profile.calendar.share')}
          onPress={() => links.share(url).then(setTaken)}
        />
      </Stack>
    </>
  );
}
