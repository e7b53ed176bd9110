import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components/buttons/OnlineButton';
import { ScreenHeader } from '../../../components/headers/ScreenHeader';
import { TextField } from '../../../components/inputs/TextField';
import { Screen } from '../../../components/layout/Screen';
import { Scroll } from '../../../components/layout/Scroll';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { useToast } from '../../../hooks/useToast';
import type { Work } from '../../../redux/selectors/work';
import { MomentField } from './MomentField';
import { OnRecord } from './OnRecord';
import { Outcome } from './Outcome';
import { useQueryForm } from './useQueryForm';

interface HoursQueryFormProps {
  work: Work;
}

export function HoursQueryForm({
  work,
}: HoursQueryFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { bind, submit, unsaved, hours } = useQueryForm(work, () => {
    toast(t('pay.query.sent'));
    navigation.goBack();
  });
  const start = bind('startAt');

  return (
    <Screen
      header={<ScreenHeader title={t('pay.query.title')} />}
      footer={<OnlineButton label={t('pay.query.send')} action={submit} />}
    >
      <Scroll>
        <OnRecord work={work} />
        <MomentField edge="start" near={work.shift.callTime} {...start} />
        <MomentField
          edge="end"
          near={work.shift.endTime}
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
        {hours ? <Outcome work={work} hours={hours} /> : null}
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
    </Screen>
  );
}
