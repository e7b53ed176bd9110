import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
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

/** Over https a calendar would import today's shifts once. Android has no app for `webcal:`, but Google Calendar's website takes it. */
function subscriptionLink(url: string, platform: string): string {
  const webcal = url.replace(/^https?:/, 'webcal:');
  return platform === 'android'
    ? `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcal)}`
    : webcal;
}

interface CalendarLinkProps {
  url: string;
}

export function CalendarLink({ url }: CalendarLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { links, settings } = useDevice();
  const [taken, setTaken] = useState(true);
  const [copied, setCopied] = useState<string | null>(null);
  const subscription = subscriptionLink(url, settings.platform);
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
          icon={copied === url ? Check : Copy}
          label={t(`profile.calendar.${copied === url ? 'copied' : 'copy'}`)}
          onPress={() => {
            links.copy(url);
            setCopied(url);
          }}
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
