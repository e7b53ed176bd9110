import { LIMITS } from '@callmark/contract';
import { Anchor, TextInput } from '@mantine/core';
import { useState } from 'react';
import { api } from '../../api';
import { TextLink } from '../../components/display/links';
import { useApiForm } from '../../components/forms/api-form';
import { StepForm } from '../../components/forms/StepForm';
import { Entrance } from './Entrance';
import { useT } from './locale';
import { NewPasswordForm } from './NewPasswordForm';

export function ResetPage(): React.JSX.Element {
  const t = useT();
  const [sentTo, setSentTo] = useState('');
  const form = useApiForm({
    endpoint: api.requestPasswordCode,
    values: { email: '' },
    labels: { email: t('common.email') },
    request: body => ({ body }),
    onSaved: (_, { email }) => setSentTo(email.trim()),
  });

  return (
    <Entrance
      title={t('reset.title')}
      intro={
        sentTo
          ? t('reset.sent', { email: sentTo, minutes: LIMITS.resetCodeMinutes })
          : t('reset.intro')
      }
      links={
        <>
          {sentTo && (
            <Anchor component="button" onClick={() => setSentTo('')}>
              {t('reset.again')}
            </Anchor>
          )}
          <TextLink to="/">{t('back')}</TextLink>
        </>
      }
    >
      {sentTo ? (
        <NewPasswordForm email={sentTo} submitLabel={t('reset.submit')} />
      ) : (
        <StepForm form={form} submitLabel={t('reset.send')}>
          <TextInput
            type="email"
            autoComplete="username"
            autoFocus
            {...form.getInputProps('email')}
          />
        </StepForm>
      )}
    </Entrance>
  );
}
