import type { Qualification } from '@callmark/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { LookupField } from '../../components/inputs/LookupField';
import type { Binding } from '../../hooks/useSchemaForm';
import { useQualifications } from './useQualifications';

interface QualificationFieldProps extends Omit<
  Binding<string | null | undefined>,
  'onChange'
> {
  onChange: (
    chosen: Qualification | undefined,
    before: Qualification | undefined,
  ) => void;
}

/** Which of the agency's qualifications a document proves. It draws nothing for an agency that has none. */
export function QualificationField({
  onChange,
  ...field
}: QualificationFieldProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const all = useQualifications();
  const withId = (id: typeof field.value): Qualification | undefined =>
    all.find(each => each.id === id);
  const current = withId(field.value);
  return all.length === 0 ? null : (
    <LookupField
      {...field}
      optional
      icon={BadgeCheck}
      label={t('documents.fields.qualification')}
      text={current?.name}
      lookup={{
        list: () => all,
        choiceOf: ({ id, name }) => ({ value: id, label: name }),
        wordsOf: ({ name }) => name,
      }}
      onChange={id => onChange(withId(id), current)}
      onClear={() => onChange(undefined, current)}
    />
  );
}
