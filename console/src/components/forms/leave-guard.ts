import { useBlocker } from '@tanstack/react-router';
import { use, useImperativeHandle } from 'react';
import { useT } from '../locale';
import { useConfirm } from '../overlays/confirm';
import { LayerContext } from '../overlays/layer';

/** While there are changes, asks before the page is left, the tab reloaded or the dialog closed. Its answer asks for any other way out. */
export function useLeaveGuard(
  hasChanges: () => boolean,
): () => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();

  async function mayLeave(): Promise<boolean> {
    return (
      !hasChanges() ||
      confirm({
        title: t('discard.title'),
        body: t('discard.body'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        danger: true,
      })
    );
  }

  useImperativeHandle(use(LayerContext)?.mayClose, () => mayLeave);
  useBlocker({
    shouldBlockFn: async ({ current, next }) =>
      current.pathname !== next.pathname && !(await mayLeave()),
    enableBeforeUnload: hasChanges,
  });
  return mayLeave;
}
