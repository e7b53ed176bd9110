import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api, queryOptions } from '../../../api';
import { TextLink } from '../../../components/display/links';
import { Loaded } from '../../../components/feedback/Loaded';
import { Section } from '../../../components/layout/Section';
import { listOf } from '../../../lib/list';
import { PayrollPage } from '../PayrollPage';
import { PeriodCard } from '../period/PeriodCard';
import { keyOfPeriod } from '../period/periods';
import { useT as useRestoreT } from '../restore/locale';
import { RestoreNotice } from '../restore/RestoreNotice';
import { HeldBack } from './HeldBack';
import { useT } from './locale';
import { Payees } from './Payees';
import { PeriodPicker } from './PeriodPicker';
import { previewQuery } from './query';
import { useReach } from './reach';
import { RunCard } from './RunCard';

/** A preview reads all that is owed, so it follows timesheets at this pace, and not each check-in at a busy gate. */
const PREVIEW_EVERY_MS = 10_000;

export function RunPage(): React.JSX.Element {
  const t = useT();
  const restoreWords = useRestoreT();
  // A restore counts as a change of every kind, but a colleague's confirming it as none.
  const restore = useQuery({
    ...queryOptions(api.getRestore, {}, { dependsOn: ['payments'] }),
    refetchInterval: ({ state }) =>
      state.data?.restore ? PREVIEW_EVERY_MS : false,
  }).data?.restore;
  const { query, isKnown } = useReach();
  const [wantsEveryone, setWantsEveryone] = useState(false);
  const periods = useQuery(
    queryOptions(
      api.browsePayPeriods,
      { query: { status: 'pending' } },
      { dependsOn: ['payments'] },
    ),
  );
  const preview = useQuery({
    // After a restore, anybody may have to be left out of a period.
    ...previewQuery(query, wantsEveryone || Boolean(restore)),
    enabled: isKnown,
    staleTime: 0,
    refetchInterval: PREVIEW_EVERY_MS,
    placeholderData: keepPreviousData,
  });
  const {
    held,
    heldCount = 0,
    payees = [],
    payeeCount = 0,
  } = preview.data ?? {};
  const payeeList = {
    ...listOf(preview, payees),
    loadMore:
      payees.length < payeeCount ? () => setWantsEveryone(true) : undefined,
    readAll: async () => (await previewQuery(query, true).queryFn()).payees,
  };

  return (
    <PayrollPage tab="run">
      {restore && <RestoreNotice restore={restore} />}
      <Loaded query={periods}>
        {({ items: pending, next }) => (
          <>
            {pending.map(period => (
              <PeriodCard key={keyOfPeriod(period)} period={period} withLink />
            ))}
            {next && (
              <TextLink to="/payroll/payments" search={{ status: 'pending' }}>
                {t('morePending')}
              </TextLink>
            )}
            <Section
              title={restore ? restoreWords('record.heading') : t('title')}
              description={restore ? restoreWords('record.intro') : t('intro')}
            >
              <PeriodPicker />
              <Loaded query={preview}>
                {data => (
                  <RunCard
                    preview={data}
                    isOutdated={preview.isPlaceholderData}
                    pending={pending}
                    isStopped={Boolean(restore)}
                  />
                )}
              </Loaded>
            </Section>
            {heldCount > 0 && (
              <HeldBack list={listOf(preview, held)} count={heldCount} />
            )}
            {payeeCount > 0 && <Payees list={payeeList} />}
          </>
        )}
      </Loaded>
    </PayrollPage>
  );
}
