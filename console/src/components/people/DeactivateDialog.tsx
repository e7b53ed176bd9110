import type { Departure, Profile } from '@callmark/contract';
import { List } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { fullName } from '../../lib/format';
import { Loaded } from '../feedback/Loaded';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { Dialog } from '../overlays/Dialog';
import { useDepartureWords } from './departure';
import { useT } from './locale';

function Deactivation({
  person,
  departure,
}: {
  person: Profile;
  departure: Departure;
}): React.JSX.Element {
  const t = useT();
  const effects = [...useDepartureWords(departure), t('deactivate.kept')];
  const form = useApiForm({
    endpoint: api.deactivateTalent,
    values: {},
    request: () => ({ params: { id: person.id } }),
    done: t('deactivate.done', { name: fullName(person) }),
  });
  return (
    <Form form={form} danger submitLabel={t('deactivate.action')}>
      <List spacing={6}>
        {effects.map(effect => (
          <List.Item key={effect}>{effect}</List.Item>
        ))}
      </List>
    </Form>
  );
}

export function DeactivateDialog({
  person,
  onClose,
}: {
  person: Profile;
  onClose: () => void;
}): React.JSX.Element {
  const t = useT();
  const preview = useQuery({
    ...queryOptions(api.previewDeactivation, { params: { id: person.id } }),
    gcTime: 0,
  });
  return (
    <Dialog
      title={t('deactivate.title', { name: fullName(person) })}
      onClose={onClose}
    >
      <Loaded query={preview}>
        {departure => <Deactivation person={person} departure={departure} />}
      </Loaded>
    </Dialog>
  );
}
