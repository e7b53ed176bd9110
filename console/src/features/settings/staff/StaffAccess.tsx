import type { Staff } from '@callmark/contract';
import { Button, Group } from '@mantine/core';
import { api } from '../../../api';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useConfirm } from '../../../components/overlays/confirm';
import { toastDone } from '../../../lib/toast';
import { write } from '../../../lib/write';
import { useAnnounceInvitation } from './invitation';
import { useT } from './locale';

export function StaffAccess({ member }: { member: Staff }): React.JSX.Element {
  const t = useT();
  const confirm = useConfirm();
  const announceInvitation = useAnnounceInvitation();
  const { id, name, status } = member;

  const reinvite = (): Promise<boolean> =>
    confirm({
      title: t('reinvite.title', { name }),
      body: t('reinvite.body'),
      confirmLabel: t('reinvite.action'),
      action: () =>
        write(api.inviteStaff, { params: { id } }).then(announceInvitation),
    });

  const deactivate = (): Promise<boolean> =>
    confirm({
      title: t('deactivate.title', { name }),
      body: t('deactivate.body'),
      confirmLabel: t('deactivate.action'),
      danger: true,
      action: () =>
        write(api.deactivateStaff, { params: { id } }).then(() =>
          toastDone(t('deactivate.done', { name })),
        ),
    });

  return (
    <Card mt="xs">
      <Section title={t('access')} description={t('reinvite.hint')}>
        <Group gap="xs">
          <Button variant="default" onClick={reinvite}>
            {t('reinvite.action')}
          </Button>
          {status !== 'deactivated' && (
            <Button variant="light" color="danger" onClick={deactivate}>
              {t('deactivate.action')}
            </Button>
          )}
        </Group>
      </Section>
    </Card>
  );
}
