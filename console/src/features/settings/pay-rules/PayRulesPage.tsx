import { Stack } from '@mantine/core';
import { Outlet } from '@tanstack/react-router';
import { Plus, Scale } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loaded } from '../../../components/feedback/Loaded';
import { Card } from '../../../components/layout/Card';
import { Page } from '../../../components/layout/Page';
import { useAll } from '../../../lib/list';
import { useCan } from '../../../lib/session';
import { useT } from './locale';
import { RuleSetCard } from './RuleSetCard';

export function PayRulesPage(): React.JSX.Element {
  const t = useT();
  const can = useCan();
  return (
    <Page
      title={t('title')}
      description={t('intro')}
      layout="narrow"
      actions={
        can(api.setPayRules) && (
          <LinkButton
            to="/settings/pay-rules/$id"
            params={{ id: 'new' }}
            leftSection={<Plus />}
          >
            {t('add')}
          </LinkButton>
        )
      }
    >
      <Loaded query={useAll(api.listPayRules, {})}>
        {sets => (
          <Stack>
            {sets.length === 0 && (
              <Card bg="none">
                <EmptyState icon={Scale} title={t('empty')}>
                  {t('emptyDetail')}
                </EmptyState>
              </Card>
            )}
            {sets
              .toSorted((a, b) =>
                b.effectiveFrom.localeCompare(a.effectiveFrom),
              )
              .map(set => (
                <RuleSetCard key={set.id} set={set} all={sets} />
              ))}
          </Stack>
        )}
      </Loaded>
      <Outlet />
    </Page>
  );
}
