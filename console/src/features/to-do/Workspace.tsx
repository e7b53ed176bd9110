import type { ToDo, ToDoKind } from '@callmark/contract';
import { useMediaQuery } from '@mantine/hooks';
import { Outlet } from '@tanstack/react-router';
import { type ReactNode, useRef } from 'react';
import { StatusPill } from '../../components/display/StatusPill';
import type { Column } from '../../components/table/columns';
import { DataTable } from '../../components/table/DataTable';
import type { List } from '../../lib/list';
import { BulkActions, hasBulkActions } from './BulkActions';
import { useCurrentItem } from './current-item';
import { useT } from './locale';
import { CurrentItemContext } from './OpenItem';
import { useShortcuts } from './shortcuts';
import { type Summary, useSummary } from './summary';
import classes from './Workspace.module.css';

interface WorkspaceProps {
  list: List<ToDo>;
  kind: ToDoKind | undefined;
  empty: ReactNode;
}

function ItemCell({
  icon: Icon,
  title,
  detail,
  status,
  tone,
  showsKind,
}: Summary & { showsKind: boolean }): React.JSX.Element {
  return (
    <div className={classes.item}>
      <Icon />
      <span title={title}>{title}</span>
      {(showsKind || tone !== 'muted') && (
        <StatusPill tone={tone}>{status}</StatusPill>
      )}
      <small title={detail}>{detail}</small>
    </div>
  );
}

/** The list, with the open item beside it where there is room. */
export function Workspace({
  list,
  kind,
  empty,
}: WorkspaceProps): React.JSX.Element {
  const t = useT();
  const summaryOf = useSummary();
  const area = useRef<HTMLDivElement>(null);
  const isWide = useMediaQuery('(width >= 62em)', undefined, {
    getInitialValueInEffect: false,
  });
  const current = useCurrentItem(list, isWide);
  useShortcuts(area);

  const columns: Column<ToDo>[] = [
    {
      id: 'item',
      header: kind ? t(`kinds.${kind}`, { count: 2 }) : t('mostPressing'),
      value: item => summaryOf(item).title,
      cell: item => <ItemCell {...summaryOf(item)} showsKind={!kind} />,
    },
    {
      id: 'status',
      header: t('common.status'),
      value: item => summaryOf(item).status,
      hideBelow: Infinity,
    },
    {
      id: 'detail',
      header: t('details'),
      value: item => summaryOf(item).detail,
      hideBelow: Infinity,
    },
  ];

  return (
    <div
      ref={area}
      className={classes.workspace}
      data-split={(isWide && Boolean(list.rows?.length)) || undefined}
    >
      <DataTable
        key={kind}
        label={t('common.pages.toDo')}
        list={list}
        columns={columns}
        empty={empty}
        onOpen={current.open}
        openId={isWide ? current.item?.id : undefined}
        bulkActions={
          hasBulkActions(kind)
            ? selected => <BulkActions kind={kind} selected={selected} />
            : undefined
        }
      />
      <CurrentItemContext value={current}>
        <Outlet />
      </CurrentItemContext>
    </div>
  );
}
