import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useSelectorNow } from '../../../hooks/useNow';
import {
  selectMissedShifts,
  selectUnfinishedShifts,
} from '../../../redux/selectors/agenda';
import { capitalised } from '../../../utils/capitalised';
import { QueryButton } from '../../pay/parts/QueryButton';
import { ShiftCard } from '../parts/ShiftCard';
import { StagePill } from '../parts/StagePill';

interface TimesPromptProps {
  shift: Shift;
  stage: 'unfinished' | 'missed';
}

function TimesPrompt({ shift, stage }: TimesPromptProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ShiftCard shiftId={shift.id} actions={<QueryButton shift={shift} />}>
      <StagePill stage={stage} />
      <Stack>
        <Text variant="heading" numberOfLines={2}>
          {shift.title}
        </Text>
        <Text variant="detail" color="muted">
          {t(`shifts.missingTimes.${stage}`, {
            date: capitalised(format.date(shift.callTime)),
          })}
        </Text>
      </Stack>
    </ShiftCard>
  );
}

/** A card for each shift that is not paid until the person says when they worked. */
export function MissingTimes(): React.JSX.Element {
  const unfinished = useSelectorNow(selectUnfinishedShifts);
  const missed = useSelectorNow(selectMissedShifts);
  return (
    <>
      {unfinished.map(shift => (
        <TimesPrompt key={shift.id} shift={shift} stage="unfinished" />
      ))}
      {missed.map(shift => (
        <TimesPrompt key={shift.id} shift={shift} stage="missed" />
      ))}
    </>
  );
}
