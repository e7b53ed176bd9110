import { type ImportKind, LIMITS, WORDING } from '@callmark/contract';
import { Button, FileButton, Group, Textarea } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { FileSpreadsheet } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { useLanguage } from '../../../lib/i18n';
import classes from '../import.module.css';
import { useT } from '../locale';
import type { Source } from '../send-sheet';
import { Example } from './Example';

interface PickSourceProps {
  kind: ImportKind;
  onPick: (source: Source) => void;
}

/** A file can be dropped, and rows pasted, anywhere on the page. */
export function PickSource({
  kind,
  onPick,
}: PickSourceProps): React.JSX.Element {
  const t = useT();
  const language = useLanguage();
  const [isOver, setOver] = useState(false);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  async function takeFile(file: File | null | undefined): Promise<void> {
    if (!file) {
      return;
    }
    if (file.size > LIMITS.importBytes) {
      setProblem(WORDING[language].refusals.sheet_too_large);
      return;
    }
    // A copy, since a browser refuses to send a file that has been saved again meanwhile.
    await file.arrayBuffer().then(
      bytes => onPick({ name: file.name, content: new Blob([bytes]) }),
      () => setProblem(t('pick.unreadable')),
    );
  }

  function takeRows(rows: string): void {
    onPick({
      name: t('pick.pasted'),
      content: new Blob([rows]),
      isPasted: true,
    });
  }

  useWindowEvent('dragover', event => {
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
      setOver(true);
    }
  });
  useWindowEvent(
    'dragleave',
    ({ relatedTarget }) => relatedTarget ?? setOver(false),
  );
  useWindowEvent('drop', event => {
    const file = event.dataTransfer?.files[0];
    if (file) {
      event.preventDefault();
      setOver(false);
      void takeFile(file);
    }
  });
  useWindowEvent('paste', event => {
    const rows = (event as ClipboardEvent).clipboardData?.getData('text/plain');
    if (rows?.trim().includes('\n') && !typed.trim()) {
      event.preventDefault();
      takeRows(rows);
    }
  });

  return (
    <>
      <div className={classes.drop} data-over={isOver || undefined}>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('pick.drop')}
          action={
            <FileButton accept=".xlsx,.xlsm,.csv,.tsv,.txt" onChange={takeFile}>
              {props => <Button {...props}>{t('pick.choose')}</Button>}
            </FileButton>
          }
        >
          {t('pick.kinds', { rows: LIMITS.importRows })}
        </EmptyState>
      </div>
      {problem && (
        <Notice tone="danger" role="alert">
          {problem}
        </Notice>
      )}
      <Textarea
        label={t('pick.paste')}
        placeholder={t('pick.pasteHint')}
        value={typed}
        onChange={event => setTyped(event.currentTarget.value)}
      />
      {typed.trim() && (
        <Group>
          <Button variant="default" onClick={() => takeRows(typed)}>
            {t('pick.read')}
          </Button>
        </Group>
      )}
      <Example kind={kind} />
    </>
  );
}
