import {
  type ErasurePreview,
  type Profile,
  toHundredths,
} from '@callmark/contract';
import { List, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { fullName } from '../../lib/format';
import { useSession } from '../../lib/session';
import { Loaded } from '../feedback/Loaded';
import { Notice } from '../feedback/Notice';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { Section } from '../layout/Section';
import { Dialog } from '../overlays/Dialog';
import { useOpenDialog } from '../overlays/dialogs';
import { useDepartureWords } from './departure';
import { useT } from './locale';

type Counted = keyof (ErasurePreview['goes'] & ErasurePreview['stays']);

function Items({
  title,
  items,
}: {
  title: string;
  items: string[];
}): React.JSX.Element {
  return (
    <Section title={title}>
      <List size="sm" spacing={4}>
        {items.map(item => (
          <List.Item key={item}>{item}</List.Item>
        ))}
      </List>
    </Section>
  );
}

function Erasure({
  person,
  preview,
}: {
  person: Profile;
  preview: ErasurePreview;
}): React.JSX.Element {
  const t = useT();
  const { payRecordYears } = useSession().agency;
  const departure = useDepartureWords(preview);
  const form = useApiForm({
    endpoint: api.eraseTalent,
    values: {},
    request: () => ({
      params: { id: person.id },
      body: { seen: person.updatedAt },
    }),
    done: t('erase.done', { name: fullName(person) }),
  });

  const counted = (counts: Partial<Record<Counted, number>>): string[] =>
    Object.entries(counts).flatMap(([kind, count]) =>
      count > 0 ? t(`erase.${kind as Counted}`, { count }) : [],
    );
  const kept = counted(preview.stays);
  const keepsName =
    kept.length > 0 ||
    preview.isWorking ||
    toHundredths(preview.cancellationPay) > 0;
  const undecided = preview.settlement.undecided.length;

  return (
    <Form form={form} danger submitLabel={t('erase.action')}>
      <Notice tone="danger" title={t('erase.warning')}>
        {person.status !== 'deactivated' && departure.join(' ')}{' '}
        {keepsName && t('erase.owed')}
      </Notice>
      {undecided > 0 && (
        <Notice tone="warning">
          {t('erase.undecided', { count: undecided })}
        </Notice>
      )}
      <Items
        title={t('erase.goes')}
        items={[
          ...(keepsName ? [] : [t('erase.name')]),
          t('erase.details'),
          ...counted(preview.goes),
          t('erase.rest'),
        ]}
      />
      {keepsName && (
        <Items
          title={t('erase.stays')}
          items={[t('erase.keptName', { count: payRecordYears }), ...kept]}
        />
      )}
      <Text size="sm">{t('erase.trace')}</Text>
    </Form>
  );
}

function EraseDialog({
  person,
  onClose,
}: {
  person: Profile;
  onClose: () => void;
}): React.JSX.Element {
  const t = useT();
  const query = useQuery({
    ...queryOptions(api.previewErasure, { params: { id: person.id } }),
    gcTime: 0,
  });
  return (
    <Dialog
      title={t('erase.title', { name: fullName(person) })}
      size="regular"
      onClose={onClose}
    >
      <Loaded query={query}>
        {preview => <Erasure person={person} preview={preview} />}
      </Loaded>
    </Dialog>
  );
}

/** A function that says what goes and what stays, and then erases. It is refused if the person has changed meanwhile, as by withdrawing their request. */
export function useErase(): (person: Profile) => Promise<void> {
  const openDialog = useOpenDialog();
  return person =>
    openDialog(close => <EraseDialog person={person} onClose={close} />);
}
