import type { Slot } from '../../device/slots';
import type { VaultReading } from '../../device/vault';
import { translatorFor } from '../../i18n/i18n';
import { selectLanguage } from '../../redux/selectors/preferences';
import { selectWayIn } from '../../redux/selectors/session';
import type { Context } from '../context';

/** Prompts if any of these slots is gated. Never rejects. */
export function openVault(
  { device, store, report }: Context,
  slots: Slot[],
): Promise<VaultReading> {
  const t = translatorFor(selectLanguage(store.getState()));
  return device.vault
    .open(slots, {
      title: t('unlockPrompt.title'),
      cancel: t(`unlockPrompt.cancel.${selectWayIn(store.getState())}`),
    })
    .catch((error): VaultReading => {
      report(error);
      return { outcome: 'failed' };
    });
}
