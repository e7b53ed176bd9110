import { Center, QRCode, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { CopyField } from '../display/CopyField';
import { Loaded } from '../feedback/Loaded';
import { useApiForm } from '../forms/api-form';
import { StepForm } from '../forms/StepForm';
import { AuthenticatorCodeInput } from './AuthenticatorCodeInput';
import { useT } from './locale';

/** Shows a new secret, and turns the authenticator on with its first code. */
export function AuthenticatorSetup({
  onDone,
}: {
  onDone?: () => void;
}): React.JSX.Element {
  const t = useT();
  const setup = useQuery({
    ...queryOptions(api.startAuthenticator, {}, { dependsOn: [] }),
    staleTime: Infinity,
    refetchInterval: false,
    gcTime: 0,
  });
  const form = useApiForm({
    endpoint: api.confirmAuthenticator,
    values: { totp: '' },
    request: body => ({ body }),
    done: t('added'),
    onSaved: onDone,
  });

  return (
    <Loaded query={setup}>
      {({ secret, uri }) => (
        <StepForm form={form} submitLabel={t('confirm')}>
          <Text size="sm" c="dimmed">
            {t('scan')}
          </Text>
          <Center
            role="img"
            aria-label={t('qr')}
            bg="white"
            p="xs"
            mx="auto"
            bdrs="lg"
            bd="1px solid var(--line)"
          >
            <QRCode value={uri} size={168} color="black" aria-hidden />
          </Center>
          <CopyField label={t('key')} value={secret} />
          <AuthenticatorCodeInput {...form.getInputProps('totp')} />
        </StepForm>
      )}
    </Loaded>
  );
}
