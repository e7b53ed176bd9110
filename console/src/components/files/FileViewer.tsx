import { ActionIcon } from '@mantine/core';
import { Download, FileText, RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { useT } from '../locale';
import classes from './FileViewer.module.css';
import { useObjectUrl, useStoredFile } from './stored-file';

interface FileViewerProps {
  fileKey: string;
  /** What it is, such as "Maya Okafor's receipt". A download takes this name. */
  name: string;
  height?: number | string;
}

/** A stored photo or PDF, shown in place. */
export function FileViewer({
  fileKey,
  name,
  height = 420,
}: FileViewerProps): React.JSX.Element {
  return (
    <div className={classes.viewer} style={{ height }}>
      <Loaded query={useStoredFile(fileKey)}>
        {file => <Contents key={fileKey} file={file} name={name} />}
      </Loaded>
    </div>
  );
}

function Contents({
  file,
  name,
}: {
  file: Blob;
  name: string;
}): React.JSX.Element {
  const t = useT();
  const url = useObjectUrl(file);
  const [turns, setTurns] = useState(0);
  const [isZoomed, setZoomed] = useState(false);
  const isPhoto = file.type.startsWith('image/');
  const isFramed =
    file.type === 'application/pdf' && navigator.pdfViewerEnabled;

  if (isFramed) {
    return (
      <iframe
        className={classes.stage}
        title={name}
        src={url && `${url}#navpanes=0&view=FitH`}
      />
    );
  }
  return (
    <>
      {isPhoto ? (
        <div className={classes.stage} tabIndex={isZoomed ? 0 : undefined}>
          <div className={classes.sheet} data-zoomed={isZoomed || undefined}>
            <img
              src={url}
              alt={name}
              data-sideways={turns % 2 === 1 || undefined}
              style={{ rotate: `${turns * 90}deg` }}
            />
          </div>
        </div>
      ) : (
        <EmptyState icon={FileText} tone="muted" title={t('file.noPdfViewer')}>
          {t('file.noPdfViewerDetail')}
        </EmptyState>
      )}
      <div className={classes.tools}>
        {isPhoto && (
          <>
            <ActionIcon
              aria-label={t(isZoomed ? 'file.zoomOut' : 'file.zoomIn')}
              onClick={() => setZoomed(!isZoomed)}
            >
              {isZoomed ? <ZoomOut /> : <ZoomIn />}
            </ActionIcon>
            <ActionIcon
              aria-label={t('file.rotate')}
              onClick={() => setTurns(turns + 1)}
            >
              <RotateCw />
            </ActionIcon>
          </>
        )}
        <ActionIcon
          component="a"
          href={url}
          download={`${name}.${file.type.split('/')[1]}`}
          aria-label={t('file.download')}
        >
          <Download />
        </ActionIcon>
      </div>
    </>
  );
}
