import { MAX_TO_DO_COUNT, TO_DO_KINDS } from '@callmark/contract';
import { Button } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { CheckCheck, ListChecks } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CountFilter } from '../../components/inputs/CountFilter';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { Dialog } from '../../components/overlays/Dialog';
import { useFilters } from '../../lib/filters';
import { useList } from '../../lib/list';
import { Checklist } from './checklist/Checklist';
import { useT as useChecklistT } from './checklist/locale';
import { useChecklist } from './checklist/steps';
import { useToDoCount, useToDoCounts } from './count';
import { toDoFilters } from './filters';
import { useT } from './locale';
import { toDoQuery } from './query';
import { Workspace } from './Workspace';

const capped = (count = 0): string =>
  count < MAX_TO_DO_COUNT ? String(count) : `${MAX_TO_DO_COUNT - 1}+`;

export function ToDoPage(): React.JSX.Element {
  const t = useT();
  const checklistT = useChecklistT();
  const navigate = useNavigate();
  const [{ kind }] = useFilters(toDoFilters);
  const list = useList(...toDoQuery({ kind }));
  const { counts, setUp } = useToDoCounts().data ?? {};
  const total = useToDoCount();
  const checklist = useChecklist(setUp);
  const [isChecklistOpen, setChecklistOpen] = useState(false);
  const choose = (chosen: typeof kind | null): Promise<void> =>
    navigate({
      to: '/to-do',
      search: { kind: chosen ?? undefined },
      replace: true,
    });

  if (checklist && total === 0) {
    return (
      <Page title={t('common.pages.toDo')} layout="narrow">
        <Section title={checklistT('title')} description={checklistT('intro')}>
          <Checklist {...checklist} />
        </Section>
      </Page>
    );
  }
  return (
    <Page
      title={t('common.pages.toDo')}
      layout="table"
      actions={
        checklist && (
          <Button
            variant="default"
            leftSection={<ListChecks />}
            onClick={() => setChecklistOpen(true)}
          >
            {checklistT('finish')}
          </Button>
        )
      }
    >
      {counts && total > 0 && (
        <CountFilter
          label={t('show')}
          value={kind}
          onChange={choose}
          options={[
            { value: null, label: t('common.all'), count: capped(total) },
            ...TO_DO_KINDS.filter(each => counts[each] || each === kind).map(
              each => ({
                value: each,
                label: t(`kinds.${each}`, { count: 2 }),
                count: capped(counts[each]),
              }),
            ),
          ]}
        />
      )}
      <Workspace
        list={list}
        kind={kind}
        empty={
          kind && total > 0 ? (
            <EmptyState
              icon={CheckCheck}
              title={t('kindDone')}
              action={
                <Button variant="default" onClick={() => choose(null)}>
                  {t('showRest')}
                </Button>
              }
            />
          ) : (
            <EmptyState icon={CheckCheck} title={t('allDone')}>
              {t('allDoneDetail')}
            </EmptyState>
          )
        }
      />
      {checklist && isChecklistOpen && (
        <Dialog
          title={checklistT('title')}
          size="regular"
          onClose={() => setChecklistOpen(false)}
        >
          <Checklist {...checklist} />
        </Dialog>
      )}
    </Page>
  );
}
