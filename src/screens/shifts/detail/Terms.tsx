import { checkInOpensAt, dayOf, type Shift } from '@callmark/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import LogIn from 'lucide-react-native/icons/log-in';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Fact } from '../../../components/text/Fact';
import { LeadingIcon } from '../../../components/text/LeadingIcon';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useSignedIn } from '../../../hooks/useSignedIn';
import {
  directionAt,
  isOnAgenda,
  type Stage,
} from '../../../redux/selectors/stage';
import { Estimate } from '../parts/Estimate';
import { Hints } from '../parts/Hints';
import { Timeline } from '../parts/Timeline';
import { useMove } from '../parts/useApplying';
import { useShiftWords } from '../parts/useShiftWords';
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
  const words = useShiftWords();
  const onOffer = useMove(shift) !== null;
  const opens = checkInOpensAt(shift, agency);
  const sameDay =
    dayOf(opens, format.zone) === dayOf(shift.callTime, format.zone);
  return (
    <RowGroup>
      <Card>
        <Timeline shift={shift} underWay={stage === 'working'} />
        {isOnAgenda(stage) && !directionAt(stage) && (
          <Fact icon={LogIn}>
            {t(`shifts.detail.${sameDay ? 'checkInOpens' : 'checkInOpensOn'}`, {
              time: format.time(opens),
              date: format.date(opens),
            })}
          </Fact>
        )}
        <ZoneNote at={shift.callTime} />
        <Hints shift={shift} />
      </Card>
      <Card>
        <Row gap="md">
          <LeadingIcon glyph={Banknote} />
          <Stack grow>
            <Text>{words.rate(shift)}</Text>
            {(onOffer || isOnAgenda(stage)) && <Estimate shift={shift} />}
          </Stack>
        </Row>
      </Card>
      {onOffer && <ListRow icon={UsersRound} title={words.spots(shift)} />}
    </RowGroup>
  );
}
