import { ActionIcon, Modal } from '@mantine/core';
import { X } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useT } from '../locale';
import { LayerContext, useLayer } from './layer';
import classes from './overlay.module.css';

const WIDTHS = { narrow: 440, regular: 560, wide: 1040 };

interface DialogProps {
  title: string;
  /** Without it the dialog cannot be dismissed, and hides the page. */
  onClose?: () => void;
  size?: keyof typeof WIDTHS;
  children: ReactNode;
}

/** For a short step that needs no address of its own. It is open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  size = 'narrow',
  children,
}: DialogProps): React.JSX.Element {
  const t = useT();
  const isTopmost = useLayer();
  const mayClose = useRef<() => Promise<boolean>>(null);

  async function close(): Promise<void> {
    if ((await mayClose.current?.()) ?? true) {
      onClose?.();
    }
  }

  return (
    <Modal.Root
      opened
      centered
      size={WIDTHS[size]}
      xOffset={12}
      returnFocus={false}
      lockScroll={false}
      classNames={{
        content: classes.dialog,
        overlay: classes.scrim,
        title: classes.title,
      }}
      onClose={() => isTopmost() && close()}
    >
      <Modal.Overlay data-opaque={!onClose || undefined} />
      <Modal.Content>
        <div className={classes.header}>
          <div className={classes.heading}>
            <Modal.Title>{title}</Modal.Title>
          </div>
          {onClose && (
            <ActionIcon aria-label={t('common.close')} onClick={close}>
              <X />
            </ActionIcon>
          )}
        </div>
        <div className={classes.body}>
          <LayerContext value={{ close, mayClose }}>{children}</LayerContext>
        </div>
      </Modal.Content>
    </Modal.Root>
  );
}
