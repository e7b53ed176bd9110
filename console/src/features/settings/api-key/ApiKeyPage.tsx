import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { ExternalLink } from 'lucide-react';
import { useState } from 'react';
import { api, API_URL, queryOptions } from '../../../api';
import { CopyField } from '../../../components/display/CopyField';
import { Facts } from '../../../components/display/Facts';
import { Loaded } from '../../../components/feedback/Loaded';
import { Notice } from '../../../components/feedback/Notice';
import { Page } from '../../../components/layout/Page';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { useT } from './locale';
import { ReplaceKeyDialog } from './ReplaceKeyDialog';

export function ApiKeyPage(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const [isReplacing, { open, close }] = useDisclosure();
  const [issued, setIssued] = useState<string>();

  return (
    <Page title={t('title')} description={t('intro')} layout="narrow">
      <Section aside title={t('key')} description={t('keyHint')}>
        <Loaded query={useQuery(queryOptions(api.getApiKey, {}))}>
          {({ createdAt, earlierKeysEndBy }) => (
            <Facts
              facts={[
                [t('made'), format.dateTime(createdAt, 'dated')],
                [
                  t('earlier'),
                  earlierKeysEndBy &&
                    t('earlierUntil', {
                      time: format.dateTime(earlierKeysEndBy),
                    }),
                ],
              ]}
            />
          )}
        </Loaded>
        {issued ? (
          <>
            <Notice tone="warning" role="alert" title={t('issued')}>
              {t('issuedHint')}
            </Notice>
            <CopyField label={t('newKey')} value={issued} />
          </>
        ) : (
          <Text size="sm" c="dimmed">
            {t('hidden')}
          </Text>
        )}
        <Group>
          <Button variant="default" onClick={open}>
            {t('replace')}
          </Button>
        </Group>
      </Section>
      <Section aside title={t('reference')} description={t('referenceHint')}>
        <CopyField label={t('address')} value={`${API_URL}/agency`} />
        <Group>
          <Button
            component="a"
            variant="default"
            href={`${API_URL}/docs/`}
            target="_blank"
            leftSection={<ExternalLink />}
          >
            {t('docs')}
          </Button>
        </Group>
      </Section>
      {isReplacing && <ReplaceKeyDialog onIssued={setIssued} onClose={close} />}
    </Page>
  );
}
