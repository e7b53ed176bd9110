import type { Staff } from '@callmark/contract';
import { Switch } from '@mantine/core';
import { api } from '../../../api';
import { Card } from '../../../components/layout/Card';
import { useConfirm } from '../../../components/overlays/confirm';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { useWrite } from '../../../lib/write';
import { useT } from './locale';

export function RequireAuthenticator({
  staff,
}: {
  staff: Staff[];
}): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const isRequired = useSession().agency.requireAuthenticator;
  const edit = useWrite(api.editAgency, t('common.saved'));
  const lacking = staff
    .filter(member => member.status === 'active' && !member.hasAuthenticator)
    .map(({ name }) => name);

  async function toggle(): Promise<void> {
    const isAgreed =
      isRequired ||
      lacking.length === 0 ||
      (await confirm({
        title: t('require.title'),
        body: t('require.body', {
          count: lacking.length,
          names: format.list(lacking),
        }),
        confirmLabel: t('require.confirm'),
      }));
    if (isAgreed) {
      await edit.run({ body: { requireAuthenticator: !isRequired } });
    }
  }

  return (
    <Card>
      <Switch
        label={t('require.label')}
        description={t('require.hint')}
        checked={isRequired}
        onChange={toggle}
      />
    </Card>
  );
}
