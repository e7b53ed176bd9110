import type { ImportKind, ImportReport } from '@callmark/contract';
import { useState } from 'react';
import { TextLink } from '../../components/display/links';
import { Page } from '../../components/layout/Page';
import { useShowCodes } from '../../components/people/invitations';
import { WaitingInvitations } from '../../components/people/WaitingInvitations';
import { Imported } from './Imported';
import { useT } from './locale';
import { PickSource } from './pick/PickSource';
import { ReviewFile } from './review/ReviewFile';
import type { Source } from './send-sheet';

const PARENTS = { talent: 'people', shifts: 'schedule' } as const;

function ImportPage({ kind }: { kind: ImportKind }): React.JSX.Element {
  const t = useT();
  const showCodes = useShowCodes();
  const [source, setSource] = useState<Source>();
  const [imported, setImported] = useState<ImportReport>();
  const parent = PARENTS[kind];

  function finish(report: ImportReport): void {
    setSource(undefined);
    setImported(report);
    showCodes(report.invitations);
  }

  return (
    <Page
      title={t(`${kind}.title`)}
      parent={
        <TextLink to={`/${parent}`}>{t(`common.pages.${parent}`)}</TextLink>
      }
      description={!source && !imported && t(`${kind}.about`)}
      layout={source ? 'wide' : 'narrow'}
    >
      {imported && (
        <Imported
          kind={kind}
          report={imported}
          onAgain={() => setImported(undefined)}
        />
      )}
      {kind === 'talent' && !source && <WaitingInvitations />}
      {!source && !imported && <PickSource kind={kind} onPick={setSource} />}
      {source && (
        <ReviewFile
          kind={kind}
          source={source}
          onImported={finish}
          onDiscard={() => setSource(undefined)}
        />
      )}
    </Page>
  );
}

export function ImportPeoplePage(): React.JSX.Element {
  return <ImportPage kind="talent" />;
}

export function ImportShiftsPage(): React.JSX.Element {
  return <ImportPage kind="shifts" />;
}
