import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLeaveWhenGone } from '../../hooks/useLeaveWhenGone';
import { selectUnmendableSubmission } from '../../redux/selectors/mending';
import { selectShownResponsesByForm } from '../../redux/selectors/pending';
import { recordIn, selectFormsById } from '../../redux/selectors/records';
import { selectShift } from '../../redux/selectors/shifts';
import { formKey } from '../../redux/types/outbox';
import type { ScreenProps } from '../../types/routes';
import { FormFill } from './FormFill';
import { RefusedForm } from './RefusedForm';
import { SubmittedForm } from './SubmittedForm';

export function FormScreen({
  route: { params },
}: ScreenProps<'Form'>): React.JSX.Element {
  const { t } = useTranslation();
  const shift = useAppSelector(state => selectShift(state, params.shiftId));
  const form = useAppSelector(state =>
    recordIn(selectFormsById(state), params.formId),
  );
  const response = useAppSelector(
    state => selectShownResponsesByForm(state)[formKey(params)],
  );
  const unmendable = useLeaveWhenGone(
    useAppSelector(state => selectUnmendableSubmission(state, params)),
  );
  if (unmendable) {
    return (
      <RefusedForm
        entry={unmendable}
        form={form}
        shift={shift}
        accepted={response?.entry ? undefined : response}
      />
    );
  }
  if (response && !response.entry?.refusal) {
    return <SubmittedForm response={response} shift={shift} />;
  }
  if (shift && form) {
    return (
      <FormFill
        key={formKey(params)}
        shift={shift}
        form={form}
        refused={response?.entry}
      />
    );
  }
  return (
    <MissingRecord
      screenTitle={t('forms.title')}
      icon={ClipboardList}
      title={t('forms.missing')}
      message={t('forms.missingDetail')}
    />
  );
}
