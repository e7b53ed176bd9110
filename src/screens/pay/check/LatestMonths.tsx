import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { useFormat } from '../../../hooks/useFormat';
import type { Work } from '../../../redux/selectors/work';
import { latestMonthsWorked } from '../months';
import { AmountRow } from '../parts/AmountRow';
import { usePayWords } from '../usePayWords';

const LATEST = 3;

interface LatestMonthsProps {
  worked: readonly Work[];
}

export function LatestMonths({
  worked,
}: LatestMonthsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { zone } = useFormat();
  const words = usePayWords();
  return worked.length > 0 ? (
    <RowGroup title={t('pay.worked.title')}>
      {latestMonthsWorked(worked, LATEST, zone).map(
        ({ firstDay, count, hours }) => (
          <AmountRow
            key={firstDay}
            title={words.month(firstDay)}
            detail={t('pay.count.shifts', { count })}
            amount={words.hours(hours)}
            onPress={() => navigate('WorkedShifts', { month: firstDay })}
          />
        ),
      )}
      <ListRow
        title={t('pay.worked.seeAll')}
        onPress={() => navigate('WorkedShifts')}
      />
    </RowGroup>
  ) : null;
}
