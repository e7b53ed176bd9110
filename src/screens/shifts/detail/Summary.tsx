import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusPill } from '../../../components/badges/StatusPill';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { isOnAgenda, type Stage } from '../../../redux/selectors/stage';
import { Countdown } from '../parts/Countdown';
import { Flags } from '../parts/Flags';
import { StagePill } from '../parts/StagePill';
import { useMove } from '../parts/useApplying';
import { Explanation } from './Explanation';

const LONG_TITLE = 32;

interface SummaryProps {
  shift: Shift;
  stage: Stage;
}

export function Summary({ shift, stage }: SummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const offered = useMove(shift) === 'accept';
  const { title, eventName } = shift;
  return (
    <Stack gap="md">
      <Row spread wrap>
        <Row wrap style={styles.pills}>
          {offered ? (
            <StatusPill tone="accent" label={t('shifts.offers.title')} />
          ) : (
            <StagePill stage={stage} />
          )}
          <Flags shift={shift} stage={stage} />
        </Row>
        {isOnAgenda(stage) && <Countdown shift={shift} stage={stage} />}
      </Row>
      <Stack gap="xs">
        {eventName && !title.includes(eventName) ? (
          <Text variant="label" color="muted">
            {eventName}
          </Text>
        ) : null}
        <Text
          role="heading"
          aria-level={2}
          variant={title.length > LONG_TITLE ? 'title' : 'display'}
        >
          {title}
        </Text>
        <Text color="muted">{`${shift.role} · ${shift.venueName}`}</Text>
      </Stack>
      <Explanation shift={shift} stage={offered ? 'offered' : stage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pills: { maxWidth: '100%' },
});
