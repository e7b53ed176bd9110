import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components/buttons/OnlineButton';
import { TextField } from '../../../components/inputs/TextField';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { Scroll } from '../../../components/layout/Scroll';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { useToast } from '../../../hooks/useToast';
import type { Work } from '../../../redux/selectors/work';
import { MomentField } from './MomentField';
import { OnRecord } from './OnRecord';
import { Outcome } from './Outcome';
import { type Attempt, purposeOf } from './query-times';
import { useQueryForm } from './useQueryForm';

interface HoursQueryFormProps {
  work: Work;
  attempts: readonly Attempt[];
}

export function HoursQueryForm({
  work,
  attempts,
}: HoursQueryFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const purpose = purposeOf(work);
  const { bind, submit, unsaved, suggested, times } = useQueryForm(
    work,
    attempts,
    () => {
      toast(t('pay.query.sent'));
      navigation.goBack();
    },
  );
  const start = bind('startAt');

  return (
    <ScreenBody
      footer={
        <OnlineButton
          label={t(
            purpose === 'query' ? 'pay.query.send' : 'pay.query.sendTimes',
          )}
          action={submit}
        />
      }
    >
      <Scroll>
        <OnRecord work={work} />
        <MomentField edge="start" near={suggested.startAt} {...start} />
        <MomentField
          edge="end"
          near={suggested.endAt}
          after={start.value}
          {...bind('endAt')}
        />
        <TextField
          optional
          label={t('pay.query.break')}
          icon={Coffee}
          placeholder="0"
          inputMode="numeric"
          {...bind('breakMin')}
        />
        {times && <Outcome work={work} times={times} />}
        <TextField
          optional
          multiline
          label={t('pay.query.note')}
          placeholder={t('pay.query.notePlaceholder')}
          hint={t('pay.query.noteHint')}
          {...bind('note')}
        />
      </Scroll>
      <DiscardGuard unsaved={unsaved} />
    </ScreenBody>
  );
}
