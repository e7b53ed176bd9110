import { toMs } from '@callmark/contract';
import { Divider, NumberInput, TextInput } from '@mantine/core';
import type { ApiForm } from '../../../components/forms/api-form';
import { DayInput } from '../../../components/inputs/DayInput';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { EventSelect } from '../../../components/inputs/RecordSelect';
import { TimeInput } from '../../../components/inputs/TimeInput';
import { unitSection } from '../../../components/inputs/unit';
import { FieldRow } from '../../../components/layout/FieldRow';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { BriefingFields } from '../fields/BriefingFields';
import { useT as useFieldsT } from '../fields/locale';
import { RequirementFields } from '../fields/RequirementFields';
import { RoleInput } from '../fields/RoleInput';
import { timesOf } from '../fields/times';
import { UnitSelect } from '../fields/UnitSelect';
import { usualTerms } from '../fields/values';
import { VenueField } from '../fields/VenueField';
import { useT } from './locale';
import type { ShiftValues } from './values';

interface ShiftFieldsProps {
  form: ApiForm<ShiftValues>;
  /** The shift's place, which may be no saved venue. */
  venueName?: string;
  isWorked?: boolean;
}

export function ShiftFields({
  form,
  venueName,
  isWorked,
}: ShiftFieldsProps): React.JSX.Element {
  const t = useT();
  const fieldsT = useFieldsT();
  const format = useFormat();
  const { currency } = useSession().agency;
  const { values, getInputProps: inputs } = form;
  const { callTime, endTime } = timesOf(values, format.zone);
  const lengthMs = toMs(endTime) - toMs(callTime);

  return (
    <>
      <FieldRow>
        <TextInput data-autofocus autoComplete="off" {...inputs('title')} />
        <RoleInput
          {...inputs('role')}
          onUsual={usual => values.payRate || form.setValues(usualTerms(usual))}
        />
      </FieldRow>
      <VenueField inputs={inputs} placeholder={venueName} />
      <FieldRow>
        <DayInput {...inputs('day')} />
        <TimeInput {...inputs('from')} />
        <TimeInput
          description={
            lengthMs > 0 && t('lasts', { length: format.length(lengthMs) })
          }
          {...inputs('to')}
        />
        <DayInput
          clearable
          minDate={values.day}
          placeholder={t('sameDay')}
          {...inputs('lastDay')}
        />
      </FieldRow>
      <FieldRow>
        <NumberInput {...inputs('spots')} />
        <NumberInput
          placeholder="0"
          {...unitSection('min')}
          {...inputs('breakMin')}
        />
        <DecimalInput
          unit={currency}
          disabled={isWorked}
          description={isWorked && t('rateFixed')}
          {...inputs('payRate')}
        />
        <UnitSelect disabled={isWorked} {...inputs('payUnit')} />
      </FieldRow>
      <FieldRow>
        <EventSelect
          clearable
          placeholder={t('common.no')}
          {...inputs('eventId')}
        />
        <TextInput description={fieldsT('private')} {...inputs('reference')} />
      </FieldRow>
      <Divider my={6} color="var(--line)" />
      <Section title={t('requirements')}>
        <RequirementFields inputs={inputs} />
      </Section>
      <Section title={t('briefing')}>
        <BriefingFields inputs={inputs} />
      </Section>
    </>
  );
}
