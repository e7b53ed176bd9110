import { ActionIcon, Image } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
import { FileText, ImageOff } from 'lucide-react';
import { useT } from '../locale';
import { Dialog } from '../overlays/Dialog';
import { useOpenDialog } from '../overlays/dialogs';
import { FileViewer } from './FileViewer';
import { useObjectUrl, useStoredFile } from './stored-file';

interface FileThumbnailProps {
  fileKey: string;
  name: string;
  size?: number;
}

/** A small picture that opens the viewer. It is fetched once it scrolls into view. */
export function FileThumbnail({
  fileKey,
  name,
  size = 36,
}: FileThumbnailProps): React.JSX.Element {
  const t = useT();
  const openDialog = useOpenDialog();
  const { ref, inViewport } = useInViewport<HTMLButtonElement>();
  const { data: file, isError } = useStoredFile(fileKey, {
    enabled: inViewport,
    size: 'thumbnail',
  });
  const isPhoto = file?.type.startsWith('image/');
  const url = useObjectUrl(isPhoto ? file : undefined);

  return (
    <ActionIcon
      ref={ref}
      variant="light"
      radius="md"
      size={size}
      bd={0}
      aria-label={t('file.open', { name })}
      onClick={() =>
        openDialog(close => (
          <Dialog title={name} size="wide" onClose={close}>
            <FileViewer fileKey={fileKey} name={name} height="70dvh" />
          </Dialog>
        ))
      }
    >
      {url && <Image src={url} alt="" h="100%" />}
      {file && !isPhoto && <FileText />}
      {isError && <ImageOff />}
    </ActionIcon>
  );
}
