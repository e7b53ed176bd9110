import classes from './Payroll.module.css';

/** A row of totals, of which the first is the main one. */
export function Figures({
  figures,
}: {
  figures: [label: string, value: string][];
}): React.JSX.Element {
  return (
    <dl className={classes.figures}>
      {figures.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
