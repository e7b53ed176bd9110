import { hasEnded } from '@callmark/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayList } from '../../components/layout/DayList';
import { Row } from '../../components/layout/Row';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { selectAppliedShifts } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { ShiftRow } from './parts/ShiftRow';

const PERIODS = ['upcoming', 'past'] as const;

export function ApplicationsScreen({
  navigation,
}: ScreenProps<'Applications'>): React.JSX.Element {
  const { t } = useTranslation();
  const now = useNow();
  const shifts = useAppSelector(selectAppliedShifts);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  // A chip shows its tap first, and the list follows.
  const listed = useDeferredValue(period);
  const title = t('shifts.applications.title');
  return (
    <SyncedScreen title={title}>
      <DayList
        data={
          listed === 'past'
            ? shifts.filter(shift => hasEnded(shift, now)).reverse()
            : shifts.filter(shift => !hasEnded(shift, now))
        }
        initialNumToRender={5}
        momentOf={shift => shift.callTime}
        renderRow={shift => <ShiftRow shift={shift} />}
        ListHeaderComponent={
          <Row wrap role="radiogroup" aria-label={title}>
            {PERIODS.map(each => (
              <Chip
                key={each}
                role="radio"
                label={t(`shifts.applications.${each}.name`)}
                selected={each === period}
                onPress={() => setPeriod(each)}
              />
            ))}
          </Row>
        }
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t(`shifts.applications.${listed}.empty`)}
            message={t('shifts.applications.emptyDetail')}
          >
            <Button
              small
              label={t('shifts.browse')}
              onPress={() => navigation.popTo('Home', { screen: 'Open' })}
            />
          </EmptyState>
        }
      />
    </SyncedScreen>
  );
}
