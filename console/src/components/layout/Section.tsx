import { Title } from '@mantine/core';
import { type ReactNode, use } from 'react';
import { LayerContext } from '../overlays/layer';
import classes from './Section.module.css';

interface SectionProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Where there is room, the heading stands beside the content, as in Settings. */
  aside?: boolean;
  children?: ReactNode;
}

/** One titled part of a page or a drawer. A line divides it from the one before. */
export function Section({
  title,
  description,
  actions,
  aside,
  children,
}: SectionProps): React.JSX.Element {
  return (
    <section className={classes.section} data-aside={aside || undefined}>
      <div className={classes.header}>
        <div className={classes.heading}>
          <Title order={use(LayerContext) ? 3 : 2}>{title}</Title>
          {description && (
            <div className={classes.description}>{description}</div>
          )}
        </div>
        {actions}
      </div>
      {children && <div className={classes.content}>{children}</div>}
    </section>
  );
}
