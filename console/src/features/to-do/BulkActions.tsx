import type { ToDo, ToDoKind } from '@callmark/contract';
import { Button } from '@mantine/core';
import { api } from '../../api';
import { DeclineDialog } from '../../components/crew/DeclineDialog';
import { useT as useCrewT } from '../../components/crew/locale';
import { nameAmong } from '../../components/crew/names';
import { useOpenDialog } from '../../components/overlays/dialogs';
import { useBulk } from '../../components/table/bulk';
import { fullName } from '../../lib/format';
import { useT } from './locale';

const APPROVALS = {
  held_timesheet: api.approveTimesheets,
  expense: api.reviewExpenses,
  document: api.reviewDocuments,
  time_off: api.reviewManyTimeOff,
};

type Approvable = keyof typeof APPROVALS;

export function hasBulkActions(
  kind: ToDoKind | undefined,
): kind is Approvable | 'application' {
  return kind === 'application' || String(kind) in APPROVALS;
}

function namesOf(items: ToDo[]): { id: string; name: string }[] {
  return items.flatMap(item =>
    'person' in item ? { id: item.id, name: fullName(item.person) } : [],
  );
}

/** A request to take time off back has none, since it is answered by another call. */
function approvableRecordOf(item: ToDo): { id: string; updatedAt: string }[] {
  switch (item.kind) {
    case 'held_timesheet':
      return [item.timesheet];
    case 'expense':
      return [item.expense];
    case 'document':
      return [item.document];
    case 'time_off':
      return item.timeOff.takeBackRequestedAt ? [] : [item.timeOff];
    default:
      return [];
  }
}

function ApproveMany({
  kind,
  selected,
}: {
  kind: Approvable;
  selected: ToDo[];
}): React.JSX.Element {
  const t = useT();
  const approval = useBulk(APPROVALS[kind], count => t('approved', { count }));
  const records = selected.flatMap(approvableRecordOf);
  const chosen = {
    ids: records.map(({ id }) => id),
    seen: Object.fromEntries(records.map(each => [each.id, each.updatedAt])),
  };
  return (
    <Button
      disabled={records.length === 0}
      loading={approval.isPending}
      onClick={() =>
        approval.run(
          {
            body:
              kind === 'held_timesheet'
                ? chosen
                : { ...chosen, status: 'approved' },
          },
          nameAmong(namesOf(selected)),
        )
      }
    >
      {t('approve', { count: records.length })}
    </Button>
  );
}

function AnswerApplicants({
  selected,
}: {
  selected: ToDo[];
}): React.JSX.Element {
  const t = useCrewT();
  const openDialog = useOpenDialog();
  const booking = useBulk(api.bookMany, count => t('bookedMany', { count }));
  const applicants = namesOf(selected);
  const ids = applicants.map(({ id }) => id);
  return (
    <>
      <Button
        variant="default"
        onClick={() =>
          openDialog(close => (
            <DeclineDialog applicants={applicants} onClose={close} />
          ))
        }
      >
        {t('decline.action')}
      </Button>
      <Button
        loading={booking.isPending}
        onClick={() => booking.run({ body: { ids } }, nameAmong(applicants))}
      >
        {t('book')}
      </Button>
    </>
  );
}

export function BulkActions({
  kind,
  selected,
}: {
  kind: Approvable | 'application';
  selected: ToDo[];
}): React.JSX.Element {
  return kind === 'application' ? (
    <AnswerApplicants selected={selected} />
  ) : (
    <ApproveMany kind={kind} selected={selected} />
  );
}
