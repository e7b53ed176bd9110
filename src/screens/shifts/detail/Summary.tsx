import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { isOnAgenda, type Stage } from '../../../redux/selectors/stage';
import { Countdown } from '../parts/Countdown';
import { StagePill } from '../parts/StagePill';

/** The stages that need a sentence of explanation beside their pill. */
const EXPLAINED = [
  'applied',
  'declined',
  'filled',
  'ended',
  'cancelled',
  'dropped',
  'releasing',
  'missed',
] as const;

const LONG_TITLE = 32;

interface SummaryProps {
  shift: Shift;
  stage: Stage;
}

export function Summary({ shift, stage }: SummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const explained = EXPLAINED.find(each => each === stage);
  return (
    <Stack gap="md">
      <Row spread wrap>
        <StagePill stage={stage} />
        {isOnAgenda(stage) && <Countdown shift={shift} stage={stage} />}
      </Row>
      <Stack gap="xs">
        <Text
          role="heading"
          aria-level={2}
          variant={shift.title.length > LONG_TITLE ? 'title' : 'display'}
        >
          {shift.title}
        </Text>
        <Text color="muted">{shift.role}</Text>
      </Stack>
      {explained && (
        <Notice tone="muted" message={t(`shifts.explained.${explained}`)} />
      )}
    </Stack>
  );
}
