import type { Shift } from '@callmark/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { RecordHeading } from '../../components/headers/RecordHeading';
import { useFormat } from '../../hooks/useFormat';

interface FormHeadingProps {
  name: string;
  shift: Shift | undefined;
}

export function FormHeading({
  name,
  shift,
}: FormHeadingProps): React.JSX.Element {
  const format = useFormat();
  return (
    <RecordHeading
      icon={ClipboardList}
      kind={shift && `${format.date(shift.callTime)} · ${shift.title}`}
      title={name}
    />
  );
}
