import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { refusalOf } from '../../api';
import { Notice } from '../feedback/Notice';
import type { ApiForm } from './api-form';
import { BareForm } from './BareForm';

interface StepFormProps<Values> {
  form: ApiForm<Values>;
  submitLabel: string;
  children: ReactNode;
}

/** These refusals only ask for one more field. */
const NEXT_STEPS = ['choose_agency', 'totp_required'];

/** A step of signing in: one wide button, and no question on leaving. */
export function StepForm<Values>({
  form,
  submitLabel,
  children,
}: StepFormProps<Values>): React.JSX.Element {
  const isNextStep = NEXT_STEPS.includes(refusalOf(form.failure)?.cause ?? '');
  return (
    <BareForm
      form={form}
      footer={problem => (
        <>
          {problem && !isNextStep && (
            <Notice tone="danger" role="alert">
              {problem}
            </Notice>
          )}
          <Button type="submit" size="md" mt={4} loading={form.isSaving}>
            {submitLabel}
          </Button>
        </>
      )}
    >
      {children}
    </BareForm>
  );
}
