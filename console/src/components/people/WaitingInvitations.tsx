import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { defineTexts } from '../../lib/i18n';
import { toastDone } from '../../lib/toast';
import { write } from '../../lib/write';
import { Notice } from '../feedback/Notice';
import { useConfirm } from '../overlays/confirm';
import { useShowCodes } from './invitations';

const useT = defineTexts({
  en: {
    waiting_one: '1 person has been imported, but not invited yet.',
    waiting_other:
      '{{count, number}} people have been imported, but not invited yet.',
    action: 'Invite them',
    title_one: 'Invite 1 person?',
    title_other: 'Invite {{count, number}} people?',
    body: 'Each gets a code with which to sign in to the app, where they will see your open shifts.',
    confirm: 'Send invitations',
    done_one: '1 person invited',
    done_other: '{{count, number}} people invited',
  },
  es: {
    waiting_one: 'Hay 1 persona importada que aún no tiene invitación.',
    waiting_other:
      'Hay {{count, number}} personas importadas que aún no tienen invitación.',
    action: 'Invitar',
    title_one: '¿Invitar a 1 persona?',
    title_other: '¿Invitar a {{count, number}} personas?',
    body: 'Cada una recibe un código para entrar en la app, donde verá tus turnos abiertos.',
    confirm: 'Enviar invitaciones',
    done_one: '1 persona invitada',
    done_other: '{{count, number}} personas invitadas',
  },
});

/** Shows nothing unless some invitations were left for later. */
export function WaitingInvitations(): React.JSX.Element | null {
  const t = useT();
  const confirm = useConfirm();
  const showCodes = useShowCodes();
  const count = useQuery({
    ...queryOptions(api.countWaitingInvitations, {}, { dependsOn: ['talent'] }),
    refetchOnMount: 'always',
  }).data?.waiting;

  function invite(): Promise<boolean> {
    return confirm({
      title: t('title', { count }),
      body: t('body'),
      confirmLabel: t('confirm'),
      async action() {
        const sent = await write(api.sendWaitingInvitations, {});
        toastDone(t('done', { count: sent.invited }));
        showCodes(sent.invitations);
      },
    });
  }

  return count ? (
    <Notice
      tone="info"
      action={
        <Button size="xs" variant="default" onClick={invite}>
          {t('action')}
        </Button>
      }
    >
      {t('waiting', { count })}
    </Notice>
  ) : null;
}
