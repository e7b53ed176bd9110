import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Stack } from '../../components/layout/Stack';
import { useAction } from '../../hooks/useAction';
import { useBiometry } from '../../hooks/useBiometry';
import { useServices } from '../../hooks/useServices';

interface UnlockButtonProps {
  variant?: 'secondary';
  /** Shows the first prompt without waiting for a tap. */
  promptsAtOnce?: boolean;
}

export function UnlockButton({
  variant,
  promptsAtOnce,
}: UnlockButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { unlock, device } = useServices();
  const { kind, icon } = useBiometry();
  const [failed, setFailed] = useState(false);
  const prompt = useAction(async () => {
    setFailed(false);
    setFailed((await unlock.prompt()) !== 'unlocked');
  });

  const promptUnasked = useEffectEvent(prompt.run);
  useEffect(() => {
    if (!promptsAtOnce) {
      return;
    }
    if (!device.lifecycle.isInBackground()) {
      void promptUnasked();
      return;
    }
    // iOS may draw the screens during a background run, where a prompt would fail.
    const unsubscribe = device.lifecycle.onChange(() => {
      unsubscribe();
      void promptUnasked();
    });
    return unsubscribe;
  }, [promptsAtOnce, device]);

  return (
    <Stack gap="sm">
      {failed && <Notice message={t('auth.lock.failed')} />}
      <Button
        variant={variant}
        icon={icon}
        label={t(`auth.biometry.${kind}.unlock`)}
        busy={prompt.busy}
        onPress={prompt.run}
      />
    </Stack>
  );
}
