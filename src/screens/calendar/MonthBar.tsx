import type { Day } from '@callmark/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { firstOfMonth } from '../../utils/agency-days';
import { capitalised } from '../../utils/capitalised';
import { ChosenDayContext } from './chosen-day';

interface MonthBarProps {
  today: Day;
  onChoose: (day: Day) => void;
}

export function MonthBar({
  today,
  onChoose,
}: MonthBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const chosen = use(ChosenDayContext);
  const name = capitalised(useFormat().day(chosen, 'month'));
  useAnnouncement(name);

  function turn(months: number): void {
    const first = firstOfMonth(chosen, months);
    onChoose(first === firstOfMonth(today) ? today : first);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        fill="card"
        label={t('calendar.previous')}
        onPress={() => turn(-1)}
      />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        maxFontSizeMultiplier={1.3}
        centered
        grow
      >
        {name}
      </Text>
      <IconButton
        icon={ChevronRight}
        fill="card"
        label={t('calendar.next')}
        onPress={() => turn(1)}
      />
    </Row>
  );
}
