import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import type { EventGroup } from './rows';

interface EventHeadingProps {
  event: EventGroup;
  roleCount: number;
}

export function EventHeading({
  event: { shifts },
  roleCount,
}: EventHeadingProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Stack>
      <Text role="heading" aria-level={2} variant="title" numberOfLines={3}>
        {shifts[0].eventName ?? shifts[0].title}
      </Text>
      <Text variant="detail" color="muted">
        {`${t('shifts.event.roles', { count: roleCount })} · ${t('shifts.filters.shifts', { count: shifts.length })}`}
      </Text>
    </Stack>
  );
}
