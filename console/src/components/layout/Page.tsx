import { Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import classes from './Page.module.css';

interface PageProps {
  title: string;
  /** Above the title: a link back to the list. */
  parent?: ReactNode;
  /** Beside the title: a status pill. */
  badge?: ReactNode;
  description?: ReactNode;
  /** The main action comes last. */
  actions?: ReactNode;
  /** A row of filters under the title. */
  toolbar?: ReactNode;
  /** `table` keeps the header still and lets a `DataTable` scroll. `narrow` is a column for reading and forms. */
  layout?: 'wide' | 'table' | 'narrow';
  children?: ReactNode;
}

export function Page({
  title,
  parent,
  badge,
  description,
  actions,
  toolbar,
  layout = 'wide',
  children,
}: PageProps): React.JSX.Element {
  useDocumentTitle(`${title} · Callmark`);
  return (
    <div
      className={classes.page}
      data-layout={layout}
      data-scroll-restoration-id="page"
    >
      <div className={classes.header}>
        <div className={classes.heading}>
          {parent && (
            <div className={classes.parent} data-screen-only>
              {parent}
            </div>
          )}
          <div className={classes.title}>
            <Title order={1}>{title}</Title>
            {badge}
          </div>
          {description && (
            <div className={classes.description}>{description}</div>
          )}
        </div>
        {actions && (
          <div className={classes.row} data-screen-only>
            {actions}
          </div>
        )}
      </div>
      {toolbar && (
        <div className={classes.toolbar} data-screen-only>
          {toolbar}
        </div>
      )}
      {children}
    </div>
  );
}
