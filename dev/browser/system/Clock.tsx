import { useEffect, useRef } from 'react';
import { numerals } from './numerals';

interface ClockProps {
  value: string;
  onChange: (value: string) => void;
}

interface WheelProps extends ClockProps {
  name: string;
  last: number;
}

function Wheel({ name, last, value, onChange }: WheelProps): React.JSX.Element {
  const chosen = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    chosen.current?.scrollIntoView({ block: 'center' });
  }, [value]);

  return (
    <div role="group" aria-label={name}>
      {numerals(0, last).map(each => (
        <button
          key={each}
          ref={each === value ? chosen : null}
          aria-pressed={each === value}
          onClick={() => onChange(each)}
        >
          {each}
        </button>
      ))}
    </div>
  );
}

export function Clock({ value, onChange }: ClockProps): React.JSX.Element {
  const hour = value.slice(0, 2).replace('24', '00');
  const minute = value.slice(3);
  return (
    <div className="clock">
      <Wheel
        name="Hour"
        last={23}
        value={hour}
        onChange={next => onChange(`${next}:${minute}`)}
      />
      :
      <Wheel
        name="Minute"
        last={59}
        value={minute}
        onChange={next => onChange(`${hour}:${next}`)}
      />
    </div>
  );
}
