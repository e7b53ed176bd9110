import { whyNotUpload } from '@callmark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeptFile } from '../device/files';
import type { PhotoSource } from '../device/pickers';
import { useAction } from './useAction';
import { useDevice } from './useDevice';
import { useWording } from './useWording';

export type FileSource = PhotoSource | 'pdf';

interface FilePicker {
  pick: (source: FileSource) => Promise<void>;
  busy: boolean;
  /** The system would not open the picker, which only its settings can undo. */
  denied: boolean;
  error: string | undefined;
}

/** Picks a file, and keeps it unless the server would refuse it. */
export function useFilePicker(onKept: (file: KeptFile) => void): FilePicker {
  const { t } = useTranslation();
  const { pickers, files } = useDevice();
  const wording = useWording();
  const [refused, setRefused] = useState<string>();
  const [denied, setDenied] = useState(false);

  const picking = useAction(async (source: FileSource) => {
    setRefused(undefined);
    const picked = await (source === 'pdf'
      ? pickers.pdf()
      : pickers.photo(source));
    if (picked.outcome === 'picked') {
      const cause = whyNotUpload(picked.file);
      if (cause) {
        setRefused(wording.refusal(cause));
        await files.discard(picked.file);
      } else {
        const { originalName } = picked.file;
        onKept({ ...(await files.keep(picked.file)), originalName });
      }
    } else if (picked.outcome !== 'cancelled') {
      setRefused(t(`common.file.${picked.outcome}`));
    }
    setDenied(picked.outcome === 'denied');
  });

  return {
    pick: picking.run,
    busy: picking.busy,
    denied,
    error: refused ?? picking.error,
  };
}
