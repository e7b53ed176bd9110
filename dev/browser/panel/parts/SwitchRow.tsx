import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({
  title,
  on,
  onChange,
}: SwitchRowProps): React.JSX.Element {
  return (
    <Row title={title}>
      <input
        type="checkbox"
        role="switch"
        aria-label={title}
        checked={on}
        onChange={({ target }) => onChange(target.checked)}
      />
    </Row>
  );
}
