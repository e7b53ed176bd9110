import type { ReactNode } from 'react';

interface RowProps {
  title: string;
  /** A line each. Empty ones are left out. */
  facts?: ReactNode[];
  leading?: ReactNode;
  /** Its controls, which drop beneath the text when there is no room beside it. */
  children?: ReactNode;
}

export function Row({
  title,
  facts = [],
  leading,
  children,
}: RowProps): React.JSX.Element {
  return (
    <li className="row">
      {leading}
      <div className="body">
        <div className="words">
          <h3>{title}</h3>
          {facts.map((fact, index) => fact && <p key={index}>{fact}</p>)}
        </div>
        <div className="controls">{children}</div>
      </div>
    </li>
  );
}
