import { Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useCallback } from 'react';
import { useProblem } from '../../lib/problems';
import { Notice } from '../feedback/Notice';
import { useT } from '../locale';
import { Dialog } from './Dialog';
import { useOpenDialog } from './dialogs';
import { LayerFooter } from './LayerFooter';

interface Question {
  title: string;
  /** What will happen: who is told, and what is paid. */
  body: ReactNode;
  /** The verb, as in "Cancel 3 shifts". */
  confirmLabel: string;
  cancelLabel?: string;
  /** It cannot be undone. */
  danger?: boolean;
  /** Usually a `write`. The dialog waits for it, and stays open with the reason if it fails. */
  action?: () => Promise<unknown>;
}

function Confirmation({
  title,
  body,
  confirmLabel,
  cancelLabel,
  danger,
  action,
  onAnswer,
}: Question & { onAnswer: (agreed: boolean) => void }): React.JSX.Element {
  const t = useT();
  const problemOf = useProblem();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: async () => action?.(),
    onSuccess: () => onAnswer(true),
  });

  function decline(): void {
    if (!isPending) {
      onAnswer(false);
    }
  }

  return (
    <Dialog title={title} onClose={decline}>
      <Text component="div" c="dimmed">
        {body}
      </Text>
      {error && (
        <Notice tone="danger" role="alert">
          {problemOf(error)}
        </Notice>
      )}
      <LayerFooter>
        <Button
          variant="default"
          data-autofocus={danger || undefined}
          onClick={decline}
        >
          {cancelLabel ?? t('common.cancel')}
        </Button>
        <Button
          color={danger ? 'danger' : 'accent'}
          loading={isPending}
          data-autofocus={!danger || undefined}
          onClick={() => mutate()}
        >
          {confirmLabel}
        </Button>
      </LayerFooter>
    </Dialog>
  );
}

/** A function that asks, and resolves with whether the reader agreed and any `action` succeeded. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const open = useOpenDialog();
  return useCallback(
    question =>
      open<boolean>(close => <Confirmation {...question} onAnswer={close} />),
    [open],
  );
}
