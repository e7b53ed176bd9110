import { addDays, faultSentence } from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { fieldOfShift, useLabels } from '../fields/values';
import { scheduleFilters } from '../filters';
import { useT } from './locale';
import { ShiftFields } from './ShiftFields';
import { blankValues, bodyOf, useTimesCheck } from './values';

export function NewShiftDrawer(): React.JSX.Element {
  const t = useT();
  const { zone, language, today } = useFormat();
  const navigate = useNavigate();
  const checkTimes = useTimesCheck();
  const [{ from = '' }] = useFilters(scheduleFilters);
  const form = useApiForm({
    endpoint: api.publishShift,
    values: blankValues(from > today() ? from : addDays(today(), 1)),
    labels: useLabels(),
    check: values => ({
      ...checkTimes(values),
      venueId: !values.venueId && faultSentence('required', language),
    }),
    fieldOf: fieldOfShift,
    request: values => ({ body: bodyOf(values, zone) }),
    done: t('published'),
    onSaved: ({ id }) =>
      navigate({ to: '/shifts/$id', params: { id }, replace: true }),
  });
  return (
    <RouteDrawer title={t('adding')} size="wide">
      <Form form={form} stayOpen submitLabel={t('publish')}>
        <ShiftFields form={form} />
      </Form>
    </RouteDrawer>
  );
}
