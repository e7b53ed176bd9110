import { useState } from 'react';
import type { DatePickerProps } from '../../../src/device/date-picker';
import { Calendar } from './Calendar';
import { Clock } from './Clock';
import { SystemDialog } from './SystemDialog';

export function DatePicker({
  mode,
  value,
  min,
  max,
  labels,
  locale,
  dark,
  onPick,
  onDismiss,
}: DatePickerProps): React.JSX.Element {
  const [chosen, setChosen] = useState(value);
  return (
    <SystemDialog name={labels.title} shape="sheet" onDismiss={onDismiss}>
      <div className="picker" data-scheme={dark ? 'dark' : 'light'}>
        <header>
          <button onClick={() => onDismiss()}>{labels.cancel}</button>
          <h2>{labels.title}</h2>
          <button name="confirm" onClick={() => onPick(chosen)}>
            {labels.confirm}
          </button>
        </header>
        {mode === 'date' ? (
          <Calendar
            value={chosen}
            min={min}
            max={max}
            locale={locale}
            onChange={setChosen}
          />
        ) : (
          <Clock value={chosen} onChange={setChosen} />
        )}
      </div>
    </SystemDialog>
  );
}
