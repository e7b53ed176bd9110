import { personalDetailsSchema } from '@callmark/contract';
import { useState } from 'react';
import type * as z from 'zod';
import { usePastDay } from '../../hooks/usePastDay';
import { type SchemaForm, useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';

type Details = z.infer<typeof personalDetailsSchema>;

/** Sends only what was changed, so that it undoes nothing that the agency edited meanwhile. */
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
    async details => {
      const changes = Object.entries(details).filter(
        ([name, value]) => value !== opened[name as keyof Details],
      );
      if (changes.length > 0) {
        await account.editProfile(Object.fromEntries(changes));
      }
    },
    onSaved,
  );
}
