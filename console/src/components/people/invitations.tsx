import { endpoints, LIMITS, type Profile } from '@callmark/contract';
import { Button, Text } from '@mantine/core';
import { API_URL } from '../../api';
import { fullName } from '../../lib/format';
import { toastDone } from '../../lib/toast';
import { CopyField } from '../display/CopyField';
import { Dialog } from '../overlays/Dialog';
import { useOpenDialog } from '../overlays/dialogs';
import { LayerFooter } from '../overlays/LayerFooter';
import { DataTable } from '../table/DataTable';
import { useT } from './locale';

type Invited = Pick<Profile, 'firstName' | 'lastName' | 'email'> & {
  inviteCode?: string;
};

function linkFor({ email, inviteCode: code = '' }: Invited): string {
  return `${API_URL}${endpoints.invitationPage.path}#${new URLSearchParams({ email, code })}`;
}

function InvitationCodes({
  people,
  onClose,
}: {
  people: Invited[];
  onClose: () => void;
}): React.JSX.Element {
  const t = useT();
  const only = people.length === 1 ? people[0] : undefined;
  return (
    <Dialog
      title={
        only
          ? t('invitation.titleOne', { name: fullName(only) })
          : t('invitation.titleMany')
      }
      size={only ? 'regular' : 'wide'}
      onClose={onClose}
    >
      <Text c="dimmed">
        {t('invitation.how', { days: LIMITS.invitationDays })}
      </Text>
      {only ? (
        <>
          <CopyField label={t('invitation.link')} value={linkFor(only)} />
          <CopyField
            label={t('invitation.code')}
            value={only.inviteCode ?? ''}
          />
        </>
      ) : (
        <DataTable<Invited>
          label={t('invitation.codes')}
          idOf={({ email }) => email}
          list={{
            rows: people,
            error: null,
            retry() {},
            isOutdated: false,
            readAll: async () => people,
          }}
          columns={[
            { id: 'name', header: t('common.name'), value: fullName },
            {
              id: 'email',
              header: t('common.email'),
              value: ({ email }) => email,
            },
            {
              id: 'code',
              header: t('invitation.code'),
              value: ({ inviteCode }) => inviteCode,
              width: 130,
            },
            {
              id: 'link',
              header: t('invitation.link'),
              value: linkFor,
              hideBelow: Infinity,
            },
          ]}
          empty={null}
        />
      )}
      <LayerFooter>
        <Button onClick={onClose}>{t('common.done')}</Button>
      </LayerFooter>
    </Dialog>
  );
}

/** A function that shows the codes to pass on, if the server has no mail and so gave any. */
export function useShowCodes(): (invited: Invited[]) => void {
  const openDialog = useOpenDialog();
  return people => {
    if (people.some(({ inviteCode }) => inviteCode)) {
      void openDialog(close => (
        <InvitationCodes people={people} onClose={close} />
      ));
    }
  };
}

/** A function that says that one person's invitation was mailed, or shows their code. */
export function useAnnounceInvitation(): (invited: Invited) => void {
  const t = useT();
  const showCodes = useShowCodes();
  return person =>
    person.inviteCode
      ? showCodes([person])
      : toastDone(t('invitation.mailed', { email: person.email }));
}
