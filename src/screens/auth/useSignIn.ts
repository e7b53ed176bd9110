import { credentialsSchema, type RefusalBody } from '@callmark/contract';
import { useState } from 'react';
import type * as z from 'zod';
import { useAppSelector } from '../../hooks/useAppSelector';
import { type SchemaForm, useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { selectOtherAgency } from '../../redux/selectors/agencies';
import { RefusalError } from '../../services/api/errors';

type Credentials = z.infer<typeof credentialsSchema>;

export interface SignIn extends SchemaForm<Credentials, Credentials> {
  /** The accounts to choose between, once the password has opened several. */
  agencies: RefusalBody['agencies'];
  chooseAgency: (slug: string) => Promise<void>;
  closeChoice: () => void;
}

export function useSignIn(): SignIn {
  const { session } = useServices();
  const other = useAppSelector(selectOtherAgency);
  const signedInTo = other?.standing === 'signed_in' && other.slug;
  const [agencies, setAgencies] = useState<RefusalBody['agencies']>();
  const signIn = useSchemaForm(
    credentialsSchema,
    { email: '', password: '' },
    credentials =>
      session.signIn(credentials).catch((error: unknown) => {
        if (!(error instanceof RefusalError && error.refusal.agencies)) {
          throw error;
        }
        setAgencies(error.refusal.agencies);
      }),
  );

  return {
    ...signIn,
    agencies: agencies?.filter(({ slug }) => slug !== signedInTo),
    closeChoice: () => setAgencies(undefined),
    async chooseAgency(slug) {
      signIn.form.setValue('agency', slug);
      await signIn.submit.run();
      signIn.form.setValue('agency', undefined);
    },
  };
}
