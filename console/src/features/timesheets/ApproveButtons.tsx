import type { NamedTimesheet } from '@callmark/contract';
import { Button } from '@mantine/core';
import { api } from '../../api';
import { useBulk } from '../../components/table/bulk';
import { useStanding } from '../../components/timesheets/TimesheetStatus';
import { fullName, inOneLine, useFormat } from '../../lib/format';
import { useT } from './locale';

interface ApproveButtonsProps {
  selected: NamedTimesheet[];
  onApproved: () => void;
}

export function ApproveButtons({
  selected,
  onApproved,
}: ApproveButtonsProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const standing = useStanding();
  const { run, isPending } = useBulk(api.approveTimesheets, count =>
    t('approved', { count }),
  );
  // Approving the rest again could bring back a minimum that somebody has waived.
  const held = selected.filter(({ status }) => status === 'held');
  const hasMinimum = held.some(({ lines }) =>
    lines.some(({ kind }) => kind === 'minimum'),
  );

  async function approve(minimum: boolean): Promise<void> {
    const byId = new Map(held.map(row => [row.id, row]));
    const seen = Object.fromEntries(
      held.map(({ id, updatedAt }) => [id, updatedAt]),
    );
    const reply = await run(
      { body: { ids: [...byId.keys()], seen, minimum } },
      id => {
        const row = byId.get(id);
        return (
          row &&
          inOneLine(
            fullName(row.person),
            row.shift.title,
            format.day(row.workDate),
            standing(row),
          )
        );
      },
    );
    if (reply) {
      onApproved();
    }
  }

  if (held.length === 0) {
    return <Button disabled>{t('nothingToApprove')}</Button>;
  }
  return (
    <>
      {hasMinimum && (
        <Button
          variant="default"
          disabled={isPending}
          onClick={() => approve(false)}
        >
          {t('approveWithoutMinimum')}
        </Button>
      )}
      <Button loading={isPending} onClick={() => approve(true)}>
        {t(hasMinimum ? 'approveWithMinimum' : 'approve')}
      </Button>
    </>
  );
}
