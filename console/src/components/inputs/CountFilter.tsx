import type { Tone } from '../../theme/colors';
import classes from './CountFilter.module.css';

interface CountFilterProps<Value> {
  label: string;
  /** The one whose value is null stands for all. A tone marks those that need attention. */
  options: { value: Value | null; label: string; count: string; tone?: Tone }[];
  value: Value | undefined;
  onChange: (value: Value | null) => void;
}

function reveal(button: HTMLElement | null): void {
  button?.scrollIntoView({ block: 'nearest', inline: 'center' });
}

/** A row of choices, each with how many rows it holds. On a phone it scrolls sideways. */
export function CountFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: CountFilterProps<Value>): React.JSX.Element {
  return (
    <div className={classes.row} role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={option.value}
          ref={option.value === value ? reveal : undefined}
          type="button"
          className={classes.choice}
          aria-pressed={option.value === (value ?? null)}
          data-tone={option.tone}
          onClick={() => onChange(option.value)}
        >
          {option.label} {option.count && <b>{option.count}</b>}
        </button>
      ))}
    </div>
  );
}
