import { clockOf, dayOf, type TimesheetEvidence } from '@callmark/contract';
import { Button, Stack } from '@mantine/core';
import { useFormat } from '../../lib/format';
import { Loaded } from '../feedback/Loaded';
import { Notice } from '../feedback/Notice';
import { Form } from '../forms/Form';
import { Section } from '../layout/Section';
import { Clockings } from './Clockings';
import { useDecision } from './decision';
import { useEvidence } from './evidence';
import { useT } from './locale';
import { Earnings, OtherWork, Queries } from './sections';
import { TimesCompared } from './TimesCompared';
import { TimesFields } from './TimesFields';
import classes from './TimesheetDecision.module.css';

interface TimesheetDecisionProps {
  talentId: string;
  shiftId: string;
  /** A drawer or a dialog around it has been closed by then. */
  onDecided?: () => void;
}

function DecisionForm({
  evidence,
  onDecided,
}: Pick<TimesheetDecisionProps, 'onDecided'> & {
  evidence: TimesheetEvidence;
}): React.JSX.Element {
  const t = useT();
  const { zone } = useFormat();
  const decision = useDecision(evidence, onDecided);
  const { form, intent, markNoShow, rejectQuery } = decision;
  const hold = evidence.timesheet?.holdReason;

  return (
    <Form
      form={form}
      submitLabel={t(`action.${intent}`)}
      otherActions={
        <>
          {markNoShow && (
            <Button
              variant="subtle"
              color="danger"
              disabled={form.isSaving}
              onClick={markNoShow}
            >
              {t('action.noShow')}
            </Button>
          )}
          {rejectQuery && (
            <Button
              variant="default"
              disabled={form.isSaving}
              onClick={rejectQuery}
            >
              {t('action.reject')}
            </Button>
          )}
        </>
      }
    >
      {hold && (
        <Notice tone="warning">
          {t(`why.${hold}`, { name: evidence.person.firstName })}
        </Notice>
      )}
      <TimesCompared evidence={evidence} />
      <div className={classes.columns}>
        <Stack>
          <Queries queries={evidence.queries} />
          <Clockings
            evidence={evidence}
            onUse={(kind, at) => {
              const side = kind === 'check_in' ? 'start' : 'end';
              form.setValues({
                [side]: clockOf(at, zone),
                [`${side}Day`]: dayOf(at, zone),
              });
            }}
          />
          <OtherWork others={evidence.overlapping} />
          <Earnings evidence={evidence} />
        </Stack>
        <Section title={t('form.title')}>
          <TimesFields decision={decision} evidence={evidence} />
        </Section>
      </div>
    </Form>
  );
}

/** Decides one person's hours on one shift, beside the evidence, in a page, a drawer or a dialog. They need have no timesheet yet. */
export function TimesheetDecision({
  talentId,
  shiftId,
  onDecided,
}: TimesheetDecisionProps): React.JSX.Element {
  return (
    <Loaded query={useEvidence(talentId, shiftId)}>
      {evidence => (
        <DecisionForm
          key={`${talentId} ${shiftId}`}
          evidence={evidence}
          onDecided={onDecided}
        />
      )}
    </Loaded>
  );
}
