import { type FormField, WORDING } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Attachment } from '../../components/media/Attachment';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { isKeptFile } from '../../redux/types/outbox';
import { type DraftAnswer, isAnswered } from './answers';

interface GivenAnswerProps {
  field: FormField;
  answer: DraftAnswer;
}

export function GivenAnswer({
  field,
  answer,
}: GivenAnswerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { language } = useFormat();
  if (!isAnswered(answer)) {
    return <Text color="muted">{t('forms.unanswered')}</Text>;
  }
  if (
    isKeptFile(answer) ||
    (field.type === 'photo' && typeof answer === 'string')
  ) {
    return <Attachment source={answer} label={field.label} />;
  }
  if (typeof answer === 'boolean') {
    return <Text>{t(answer ? 'forms.yes' : 'forms.no')}</Text>;
  }
  return (
    <Text selectable>
      {typeof answer === 'number'
        ? answer.toLocaleString(WORDING[language].locale, {
            maximumSignificantDigits: 15,
          })
        : answer}
    </Text>
  );
}
