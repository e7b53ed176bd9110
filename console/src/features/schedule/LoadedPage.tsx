import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { refusalOf } from '../../api';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Trail } from './Trail';

interface LoadedPageProps<Data> {
  /** Stands in until the record can give the page its own. */
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function LoadedPage<Data>({
  title,
  query,
  children,
}: LoadedPageProps<Data>): ReactNode {
  return query.data && refusalOf(query.error)?.code !== 'not_found' ? (
    children(query.data)
  ) : (
    <Page title={title} parent={<Trail />}>
      <Loaded query={query}>{children}</Loaded>
    </Page>
  );
}
