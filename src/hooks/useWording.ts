import { type Cause, faultSentence, WORDING } from '@callmark/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from '../redux/selectors/preferences';
import {
  RefusalError,
  StorageFullError,
  UnreachableError,
} from '../services/api/errors';
import { useAppSelector } from './useAppSelector';

interface Wording {
  /** The answer of one of the contract's `whyNot…` rules. */
  refusal: (cause: Cause) => string;
  /** A field's fault, from a schema or a rule. */
  fault: (fault: string | null | undefined) => string | undefined;
  /** Whatever a service threw. */
  failure: (error: unknown) => string;
}

/** Sentences, in the app's language, for all that can go wrong. */
export function useWording(): Wording {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  return useMemo(
    () => ({
      refusal: cause => WORDING[language].refusals[cause],
      fault: fault => (fault ? faultSentence(fault, language) : undefined),
      failure(error) {
        if (error instanceof RefusalError) {
          return error.refusal.reason;
        }
        if (error instanceof StorageFullError) {
          return t('common.storageFull');
        }
        return t(
          error instanceof UnreachableError
            ? 'common.unreachable'
            : 'common.unexpected',
        );
      },
    }),
    [language, t],
  );
}
