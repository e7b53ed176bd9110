import {
  type QualificationCheck,
  type QualificationStanding,
  standingsOn,
} from '@callmark/contract';
import { ActionIcon, Button } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../../api';
import { TextLink } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Section } from '../../../components/layout/Section';
import { useConfirm } from '../../../components/overlays/confirm';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { write } from '../../../lib/write';
import { useQualifications } from '../choices';
import { usePerson } from '../person';
import { useStandingWords } from '../standing';
import { CheckDialog } from './CheckDialog';
import { Line, Lines } from './Lines';
import { useT } from './locale';
import { useDocuments } from './queries';

function StandingLine({
  standing,
  check,
}: {
  standing: QualificationStanding;
  check?: QualificationCheck;
}): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const { words, tone } = useStandingWords()(standing);
  const { name, status, expiresOn } = standing;
  const day = expiresOn && format.day(expiresOn, 'dated');

  const remove = ({ id }: QualificationCheck): Promise<boolean> =>
    confirm({
      title: t('qualifications.removeTitle', { name }),
      body: t('qualifications.removeBody'),
      confirmLabel: t('common.remove'),
      danger: true,
      action: () => write(api.deleteQualificationCheck, { params: { id } }),
    });

  return (
    <Line
      name={name}
      facts={[
        status === 'missing' && t('qualifications.required'),
        status === 'valid'
          ? t(day ? 'qualifications.until' : 'qualifications.noEnd', { day })
          : day && t('qualifications.ended', { day }),
        check &&
          t('qualifications.checked', {
            day: format.date(check.createdAt, 'dated'),
          }),
      ]}
      end={
        <>
          {check && (
            <ActionIcon
              aria-label={t('qualifications.removeCheck', { name })}
              onClick={() => remove(check)}
            >
              <Trash2 />
            </ActionIcon>
          )}
          <StatusPill tone={tone}>{words}</StatusPill>
        </>
      }
    />
  );
}

function Standings(): ReactNode {
  const t = useT();
  const today = useFormat().today();
  const queries = [
    useQualifications(),
    useDocuments(),
    useAll(
      api.listQualificationChecks,
      { query: { talentId: usePerson().id } },
      { dependsOn: ['qualificationChecks'] },
    ),
  ] as const;
  const [{ data: qualifications }, { data: documents }, { data: checks }] =
    queries;
  if (!qualifications || !documents || !checks) {
    const failed = queries.filter(({ error }) => error);
    return failed[0] ? (
      <ErrorState
        error={failed[0].error}
        onRetry={() => failed.forEach(({ refetch }) => refetch())}
      />
    ) : (
      <LoadingState />
    );
  }

  const byName = qualifications.toSorted((a, b) =>
    a.name.localeCompare(b.name),
  );
  return (
    <Lines
      rows={standingsOn(byName, { documents, checks }, today)}
      empty={
        byName.length > 0 ? (
          t('qualifications.none')
        ) : (
          <>
            {t('qualifications.noneDefined')}{' '}
            <TextLink to="/settings/qualifications" underline="always">
              {t('qualifications.define')}
            </TextLink>
          </>
        )
      }
    >
      {standing => (
        <StandingLine
          standing={standing}
          check={checks.find(
            ({ qualificationId }) => qualificationId === standing.id,
          )}
        />
      )}
    </Lines>
  );
}

export function Qualifications(): React.JSX.Element {
  const t = useT();
  const person = usePerson();
  const openDialog = useOpenDialog();
  const { data: qualifications = [] } = useQualifications();
  return (
    <Section
      title={t('qualifications.title')}
      actions={
        qualifications.length > 0 && (
          <Button
            size="xs"
            variant="default"
            my={-4}
            leftSection={<Plus />}
            onClick={() =>
              openDialog(close => (
                <CheckDialog person={person} onClose={close} />
              ))
            }
          >
            {t('check.action')}
          </Button>
        )
      }
    >
      <Standings />
    </Section>
  );
}
