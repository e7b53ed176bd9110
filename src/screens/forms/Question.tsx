import type { FormField } from '@callmark/contract';
import Hash from 'lucide-react-native/icons/hash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ChipsField } from '../../components/inputs/ChipsField';
import { LookupField } from '../../components/inputs/LookupField';
import { PhotoField } from '../../components/inputs/PhotoField';
import { TextField } from '../../components/inputs/TextField';
import type { Choice } from '../../components/sheets/ChoiceList';
import { isKeptFile } from '../../redux/types/outbox';
import type { DraftAnswer } from './answers';

/** More options than this, or a longer one, go in a sheet. */
const CHIPS = { count: 6, length: 32 };

/** iOS's decimal pad has no minus, and a freezer reads -18. */
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

interface QuestionProps {
  field: FormField;
  value: DraftAnswer;
  error: string | undefined;
  attempt: number;
  onAnswer: (key: string, value: DraftAnswer) => void;
}

export const Question = memo(function QuestionView({
  field: { key, label, type, options, required },
  value,
  error,
  attempt,
  onAnswer,
}: QuestionProps): React.JSX.Element {
  const { t } = useTranslation();
  const onChange = (next: DraftAnswer): void => onAnswer(key, next);
  const shared = { label, optional: !required, error, attempt, onChange };
  const text = typeof value === 'string' ? value : undefined;
  const chips = (choices: Choice<DraftAnswer>[]): React.JSX.Element => (
    <ChipsField
      {...shared}
      choices={choices}
      paired={choices.length % 2 === 0}
      value={value}
      onChange={next => onChange(next === value && !required ? null : next)}
    />
  );
  const choiceOf = (option: string): Choice<string> => ({
    value: option,
    label: option,
  });

  switch (type) {
    case 'text':
      return <TextField {...shared} multiline value={text} />;
    case 'number':
      return (
        <TextField
          {...shared}
          icon={Hash}
          keyboardType={SIGNED_KEYPAD}
          enterKeyHint="done"
          autoCorrect={false}
          value={text}
        />
      );
    case 'boolean':
      return chips([
        { value: true, label: t('forms.yes') },
        { value: false, label: t('forms.no') },
      ]);
    case 'choice':
      return options.length <= CHIPS.count &&
        options.every(option => option.length <= CHIPS.length) ? (
        chips(options.map(choiceOf))
      ) : (
        <LookupField
          {...shared}
          value={text}
          text={text}
          onClear={required ? undefined : () => onChange(null)}
          lookup={{ list: () => options, choiceOf, wordsOf: String }}
        />
      );
    case 'photo':
      return (
        <PhotoField {...shared} value={isKeptFile(value) ? value : null} />
      );
  }
});
