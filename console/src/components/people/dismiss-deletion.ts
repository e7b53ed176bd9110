import type { Profile } from '@callmark/contract';
import { api } from '../../api';
import { fullName } from '../../lib/format';
import { toastDone } from '../../lib/toast';
import { write } from '../../lib/write';
import { useConfirm } from '../overlays/confirm';
import { useT } from './locale';

/** A function that asks, and then withdraws a person's deletion request. */
export function useDismissDeletion(): (person: Profile) => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  return person =>
    confirm({
      title: t('dismiss.title', { name: fullName(person) }),
      body: t('dismiss.body'),
      confirmLabel: t('dismiss.action'),
      async action() {
        await write(api.dismissDeletionRequest, { params: { id: person.id } });
        toastDone(t('dismiss.done'));
      },
    });
}
