import type { ReactNode } from 'react';
import classes from './Facts.module.css';

interface FactsProps {
  /** A fact with no value is left out. */
  facts: [label: string, value: ReactNode][];
}

/** Labels beside their values, for a record that is being read. */
export function Facts({ facts }: FactsProps): React.JSX.Element {
  return (
    <dl className={classes.facts}>
      {facts
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
