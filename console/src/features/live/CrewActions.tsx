import { ActionIcon, Button } from '@mantine/core';
import { MessageSquare, UserPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { PickPeopleDialog } from '../../components/cover/PickPeopleDialog';
import { MessageDialog } from '../../components/crew/MessageDialog';
import { Dialog } from '../../components/overlays/Dialog';
import { useOpenDialog } from '../../components/overlays/dialogs';
import { useCan } from '../../lib/session';
import { EventMessageDialog } from './EventMessageDialog';
import { useT } from './locale';
import type { RosterShift } from './roster';
import { type Focus, ShiftList } from './ShiftList';

interface CrewActionsProps {
  /** Those that the page shows. Of several, each action first asks which. */
  shifts: RosterShift[];
  isPhone: boolean;
}

export function CrewActions({ shifts, isPhone }: CrewActionsProps): ReactNode {
  const t = useT();
  const can = useCan();
  const openDialog = useOpenDialog();

  async function choose(title: string, withEvents: boolean): Promise<Focus> {
    return shifts.length === 1
      ? { shiftId: shifts[0]?.id }
      : openDialog<Focus>(close => (
          <Dialog title={title} onClose={() => close({})}>
            <ShiftList
              shifts={shifts}
              withEvents={withEvents}
              onChoose={close}
            />
          </Dialog>
        ));
  }

  async function message(): Promise<void> {
    const { shiftId, eventId } = await choose(t('whichCrew'), true);
    const shift = shifts.find(({ id }) => id === shiftId);
    if (shift) {
      await openDialog(close => (
        <MessageDialog
          to={{ shiftId: shift.id }}
          count={shift.filled}
          onClose={close}
        />
      ));
    } else if (eventId) {
      await openDialog(close => (
        <EventMessageDialog eventId={eventId} onClose={close} />
      ));
    }
  }

  async function addWalkIn(): Promise<void> {
    const { shiftId: id } = await choose(t('whichShift'), false);
    if (id) {
      await openDialog(close => (
        <PickPeopleDialog title={t('walkIn')} shift={{ id }} onClose={close} />
      ));
    }
  }

  return (
    [
      [api.sendMessage, t('message'), MessageSquare, message],
      [api.bookDirectly, t('walkIn'), UserPlus, addWalkIn],
    ] as const
  )
    .filter(([endpoint]) => shifts.length > 0 && can(endpoint))
    .map(([, label, Icon, run]) =>
      isPhone ? (
        <ActionIcon
          key={label}
          variant="default"
          aria-label={label}
          onClick={run}
        >
          <Icon size={18} />
        </ActionIcon>
      ) : (
        <Button
          key={label}
          variant="default"
          leftSection={<Icon />}
          onClick={run}
        >
          {label}
        </Button>
      ),
    );
}
