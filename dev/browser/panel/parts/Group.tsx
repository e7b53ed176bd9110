import type { ReactNode } from 'react';

interface GroupProps {
  title: string;
  hint?: ReactNode;
  /** Shown in place of no rows. */
  empty?: string;
  children?: ReactNode;
}

export function Group({
  title,
  hint,
  empty,
  children,
}: GroupProps): React.JSX.Element {
  return (
    <section className="group" aria-label={title}>
      <h2>{title}</h2>
      {hint && <p>{hint}</p>}
      <ul data-empty={empty}>{children}</ul>
    </section>
  );
}
