import { checkInOpensAt, type Shift } from '@callmark/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import LogIn from 'lucide-react-native/icons/log-in';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Fact } from '../../../components/text/Fact';
import { useFormat } from '../../../hooks/useFormat';
import { useSignedIn } from '../../../hooks/useSignedIn';
import {
  directionAt,
  isOnAgenda,
  type Stage,
} from '../../../redux/selectors/stage';
import { Hints } from '../parts/Hints';
import { Timeline } from '../parts/Timeline';
import { useApplying } from '../parts/useApplying';
import { useTerms } from '../parts/useTerms';
import { ZoneNote } from '../parts/ZoneNote';

interface TermsProps {
  shift: Shift;
  stage: Stage;
}

/** When it is, what it pays, and whether there is room. */
export function Terms({ shift, stage }: TermsProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency } = useSignedIn();
  const { rate, estimate, spots } = useTerms(shift);
  const onOffer = useApplying(shift).move !== null;
  return (
    <RowGroup>
      <Card>
        <Timeline shift={shift} underWay={stage === 'working'} />
        {isOnAgenda(stage) && !directionAt(stage) && (
          <Fact icon={LogIn}>
            {t('shifts.detail.checkInOpens', {
              time: format.time(checkInOpensAt(shift, agency)),
            })}
          </Fact>
        )}
        <ZoneNote at={shift.callTime} />
        {onOffer && <Hints shift={shift} />}
      </Card>
      <ListRow
        icon={Banknote}
        title={rate}
        detail={onOffer || isOnAgenda(stage) ? estimate : undefined}
      />
      {onOffer && <ListRow icon={UsersRound} title={spots} />}
    </RowGroup>
  );
}
