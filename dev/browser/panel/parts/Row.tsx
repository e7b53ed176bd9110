import type { ReactNode } from 'react';
import type { Tone } from '../../../../src/themes/palettes';

export type Tag = [text: string, tone: Tone];

interface RowProps {
  title: string;
  /** A line each. Empty ones are left out. */
  facts?: ReactNode[];
  tags?: Tag[];
  leading?: ReactNode;
  /** Its controls, which drop beneath the text when there is no room beside it. */
  children?: ReactNode;
}

export function Row({
  title,
  facts = [],
  tags = [],
  leading,
  children,
}: RowProps): React.JSX.Element {
  return (
    <li className="row">
      {leading}
      <div className="body">
        <div className="words">
          <h3>
            {title}
            {tags.map(([text, tone]) => (
              <span key={text} className="tag" data-tone={tone}>
                {text}
              </span>
            ))}
          </h3>
          {facts.map((fact, index) => fact && <p key={index}>{fact}</p>)}
        </div>
        <div className="controls">{children}</div>
      </div>
    </li>
  );
}
