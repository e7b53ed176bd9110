import type { Shift } from '@callmark/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { selectShift } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { MissingShift } from '../shifts/parts/MissingShift';
import { HoursQueryForm } from './hours/HoursQueryForm';
import { purposeOf } from './hours/query-times';
import { useQueryable } from './hours/useQueryable';

function Gate({ shift }: { shift: Shift }): React.JSX.Element {
  const { t } = useTranslation();
  const wording = useWording();
  const { work, attempts, whyNot } = useQueryable(shift);
  // Once open, the form stays: neither a sync nor its own answer may take away what was typed.
  const [opened, setOpened] = useState(false);
  if (!whyNot && !opened) {
    setOpened(true);
  }
  return whyNot && !opened ? (
    <RecordScreen title={t('pay.query.titles.query')}>
      <EmptyState
        icon={Clock}
        title={shift.title}
        message={wording.refusal(whyNot)}
      />
    </RecordScreen>
  ) : (
    <ScreenFrame
      header={<ScreenHeader title={t(`pay.query.titles.${purposeOf(work)}`)} />}
    >
      <HoursQueryForm work={work} attempts={attempts} />
    </ScreenFrame>
  );
}

export function HoursQueryScreen({
  route,
}: ScreenProps<'HoursQuery'>): React.JSX.Element {
  const shift = useAppSelector(state =>
    selectShift(state, route.params.shiftId),
  );
  return shift ? <Gate key={shift.id} shift={shift} /> : <MissingShift />;
}
