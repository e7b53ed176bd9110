import { Button, Group } from '@mantine/core';
import { Mail, Pencil, Trash2, UserX } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { Notice } from '../../../components/feedback/Notice';
import { useConfirm } from '../../../components/overlays/confirm';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { MoreMenu } from '../../../components/overlays/MoreMenu';
import { DeactivateDialog } from '../../../components/people/DeactivateDialog';
import { useDismissDeletion } from '../../../components/people/dismiss-deletion';
import { useErase } from '../../../components/people/erase';
import { useAnnounceInvitation } from '../../../components/people/invitations';
import { useT as usePeopleT } from '../../../components/people/locale';
import { fullName, useFormat } from '../../../lib/format';
import { useCan } from '../../../lib/session';
import { write } from '../../../lib/write';
import { usePerson } from '../person';
import { useT } from './locale';

export function PersonActions(): ReactNode {
  const t = useT();
  const can = useCan();
  const confirm = useConfirm();
  const openDialog = useOpenDialog();
  const erase = useErase();
  const announceInvitation = useAnnounceInvitation();
  const person = usePerson();
  const { id, status } = person;
  if (status === 'erased' || !can(api.editTalent)) {
    return null;
  }

  const reinvite = (): Promise<boolean> =>
    confirm({
      title: t('reinvite.title', { name: fullName(person) }),
      body: t(`reinvite.${status}`),
      confirmLabel: t('reinvite.action'),
      danger: status === 'active',
      action: () =>
        write(api.inviteTalent, { params: { id } }).then(announceInvitation),
    });
  const deactivate = (): Promise<void> =>
    openDialog(close => <DeactivateDialog person={person} onClose={close} />);

  return (
    <>
      <MoreMenu
        choices={[
          {
            label: t(
              status === 'deactivated'
                ? 'actions.inviteBack'
                : 'actions.reinvite',
            ),
            icon: Mail,
            isShown: true,
            onClick: reinvite,
          },
          {
            label: t('actions.deactivate'),
            icon: UserX,
            isShown: status !== 'deactivated',
            onClick: deactivate,
          },
          {
            label: t('actions.erase'),
            icon: Trash2,
            danger: true,
            isShown: can(api.eraseTalent),
            onClick: () => erase(person),
          },
        ]}
      />
      <LinkButton
        from="/people/$id"
        to="/people/$id/edit"
        search
        resetScroll={false}
        leftSection={<Pencil />}
      >
        {t('common.edit')}
      </LinkButton>
    </>
  );
}

function DeletionRequest({ askedAt }: { askedAt: string }): React.JSX.Element {
  const t = useT();
  const peopleT = usePeopleT();
  const person = usePerson();
  const erase = useErase();
  const dismiss = useDismissDeletion();
  const mayErase = useCan()(api.eraseTalent);
  const day = useFormat().date(askedAt, 'dated');
  return (
    <Notice tone="warning" title={t('notices.deletion', { day })}>
      {mayErase ? (
        <Group gap="xs" mt={6}>
          <Button size="xs" color="danger" onClick={() => erase(person)}>
            {t('actions.erase')}
          </Button>
          <Button size="xs" variant="default" onClick={() => dismiss(person)}>
            {peopleT('dismiss.action')}
          </Button>
        </Group>
      ) : (
        t('notices.deletionForOthers')
      )}
    </Notice>
  );
}

export function PersonNotices(): React.JSX.Element {
  const t = useT();
  const { status, deletionRequestedAt } = usePerson();
  return (
    <>
      {deletionRequestedAt && <DeletionRequest askedAt={deletionRequestedAt} />}
      {status !== 'active' && <Notice>{t(`notices.${status}`)}</Notice>}
    </>
  );
}
