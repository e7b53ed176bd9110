import type { ToDo } from '@callmark/contract';
import { Textarea } from '@mantine/core';
import { api } from '../../../api';
import { CancelBookingDialog } from '../../../components/crew/CancelBookingDialog';
import { useT as useCrewT } from '../../../components/crew/locale';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { Dialog } from '../../../components/overlays/Dialog';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { DecisionButton } from '../../../components/reviews/DecisionButton';
import { fullName } from '../../../lib/format';
import { useT } from '../locale';
import { Checks } from './Checks';

type Item = ToDo<'failing_booking'>;

function KeepDialog({
  id,
  person,
  suitability,
  onClose,
}: Item & { onClose: () => void }): React.JSX.Element {
  const t = useT();
  const crewT = useCrewT();
  const name = fullName(person);
  const form = useApiForm({
    endpoint: api.overrideChecks,
    values: { reason: '' },
    labels: { reason: crewT('reason') },
    request: ({ reason }) => ({
      params: { id },
      body: { reason, checks: suitability.failed },
    }),
    done: t('staysBooked', { name }),
  });
  return (
    <Dialog title={t('failing.keepTitle', { name })} onClose={onClose}>
      <Form form={form} submitLabel={t('failing.keep')}>
        <Textarea
          data-autofocus
          description={crewT('override.hint')}
          {...form.getInputProps('reason')}
        />
      </Form>
    </Dialog>
  );
}

export function FailingBooking(item: Item): React.JSX.Element {
  const t = useT();
  const crewT = useCrewT();
  const openDialog = useOpenDialog();
  const { id, person, shift, suitability } = item;
  const booking = {
    id,
    name: fullName(person),
    talentId: person.id,
    shiftId: shift.id,
  };
  return (
    <>
      <Checks item={item} />
      <LayerFooter>
        <DecisionButton
          shortcut="D"
          onDecide={() =>
            openDialog(close => (
              <CancelBookingDialog booking={booking} onClose={close} />
            ))
          }
        >
          {crewT('cancel.action')}
        </DecisionButton>
        {suitability.failed.length > 0 && (
          <DecisionButton
            shortcut="A"
            variant="default"
            onDecide={() =>
              openDialog(close => <KeepDialog {...item} onClose={close} />)
            }
          >
            {t('failing.keep')}
          </DecisionButton>
        )}
      </LayerFooter>
    </>
  );
}
