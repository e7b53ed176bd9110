import type { Tone } from '../../../../src/themes/palettes';

interface SegmentsProps<Value extends string> {
  name: string;
  value: Value;
  labels: Record<Value, string>;
  tone?: Tone;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  name,
  value,
  labels,
  tone,
  onChange,
}: SegmentsProps<Value>): React.JSX.Element {
  return (
    <div className="segments" role="group" aria-label={name}>
      {(Object.keys(labels) as Value[]).map(each => (
        <button
          key={each}
          aria-pressed={each === value}
          data-tone={each === value ? tone : undefined}
          onClick={() => onChange(each)}
        >
          {labels[each]}
        </button>
      ))}
    </div>
  );
}
