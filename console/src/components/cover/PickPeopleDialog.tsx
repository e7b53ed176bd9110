import type { ShiftOutline } from '@callmark/contract';
import { Button, Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { api, queryOptions } from '../../api';
import { useFormat } from '../../lib/format';
import { useWrite } from '../../lib/write';
import { PeoplePicker } from '../crew/PeoplePicker';
import { Loaded } from '../feedback/Loaded';
import { Dialog } from '../overlays/Dialog';
import { useT } from './locale';

interface PickPeopleDialogProps {
  title: string;
  shift: Pick<ShiftOutline, 'id'>;
  onClose: () => void;
}

/** The people picker away from its shift's page. A full shift can be given one more spot. */
export function PickPeopleDialog({
  title,
  shift: { id },
  onClose,
}: PickPeopleDialogProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const params = { id };
  const edit = useWrite(api.editShift);
  return (
    <Dialog title={title} size="wide" onClose={onClose}>
      <Loaded query={useQuery(queryOptions(api.getShift, { params }))}>
        {shift => (
          <>
            <Group gap="xs">
              <Text size="sm" c="dimmed" flex="1 1 240px">
                {shift.title} · {shift.role} · {format.date(shift.callTime)},{' '}
                {format.times(shift.callTime, shift.endTime)}
              </Text>
              {shift.filled >= shift.spots && (
                <Button
                  variant="default"
                  leftSection={<Plus />}
                  loading={edit.isPending}
                  onClick={() =>
                    edit.run({
                      params,
                      body: { spots: shift.spots + 1, seen: shift.updatedAt },
                    })
                  }
                >
                  {t('addSpot')}
                </Button>
              )}
            </Group>
            <PeoplePicker shift={shift} />
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
