import { personalDetailsSchema } from '@callmark/contract';
import { useState } from 'react';
import type * as z from 'zod';
import { usePastDay } from '../../hooks/usePastDay';
import { type SchemaForm, useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';

type Details = z.infer<typeof personalDetailsSchema>;

export function usePersonalDetails(
  onSaved: () => void,
): SchemaForm<Details, Details> {
  const { account } = useServices();
  const { profile } = useSignedIn();
  const [opened] = useState<Details>(profile);
  const schema = personalDetailsSchema.extend({
    dateOfBirth:
      personalDetailsSchema.shape.dateOfBirth.superRefine(usePastDay()),
  });
  return useSchemaForm(
    schema,
    opened,
    details => account.saveDetails(opened, details),
    onSaved,
  );
}
