import { LIMITS } from '@callmark/contract';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextField } from '../../components/inputs/TextField';

interface NoteFieldProps {
  /** The check-in will be flagged, so the field is open from the start. */
  invited: boolean;
  value: string;
  onChange: (note: string) => void;
}

export function NoteField({
  invited,
  ...field
}: NoteFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  return invited || asked || field.value ? (
    <TextField
      {...field}
      optional
      icon={PencilLine}
      label={t('attendance.note.label')}
      placeholder={invited ? t('attendance.note.example') : undefined}
      autoFocus={asked}
      returnKeyType="done"
      maxLength={LIMITS.textLength}
    />
  ) : (
    <Button
      small
      variant="quiet"
      icon={PencilLine}
      label={t('attendance.note.add')}
      onPress={() => setAsked(true)}
    />
  );
}
