import {
  CURRENCY_CODES,
  type Language,
  memoize,
  WORDING,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { LookupField } from '../../components/inputs/LookupField';
import { useFormat } from '../../hooks/useFormat';
import type { Binding } from '../../hooks/useSchemaForm';
import { useSignedIn } from '../../hooks/useSignedIn';
import { capitalised } from '../../utils/capitalised';

const WIDELY_USED = ['EUR', 'USD', 'GBP'];

/** Hermes has no `Intl.DisplayNames`, so the name is cut from a spelled-out amount. */
const namesIn = memoize((language: Language) =>
  memoize((currency: string) => {
    const name = (2)
      .toLocaleString(WORDING[language].locale, {
        style: 'currency',
        currency,
        currencyDisplay: 'name',
      })
      .replace(/2[\d.,]*/, '')
      .trim();
    return capitalised(name);
  }),
);

export function CurrencyField(
  binding: Binding<string | undefined>,
): React.JSX.Element {
  const { t } = useTranslation();
  const { agency } = useSignedIn();
  const nameOf = namesIn(useFormat().language);
  return (
    <LookupField
      {...binding}
      label={t('expenses.fields.currency')}
      text={binding.value}
      lookup={{
        list: () => [
          ...new Set([
            binding.value ?? agency.currency,
            agency.currency,
            ...WIDELY_USED,
            ...CURRENCY_CODES,
          ]),
        ],
        choiceOf: code => ({ value: code, label: code, detail: nameOf(code) }),
        wordsOf: code => `${code} ${nameOf(code)}`,
      }}
    />
  );
}
