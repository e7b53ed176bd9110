import { useEffect, useState } from 'react';
import { useAgencyState } from '../agency-state';

interface AttachmentProps {
  mediaKey: string;
}

/** A thumbnail that opens the file. */
export function Attachment({ mediaKey }: AttachmentProps): React.JSX.Element {
  const { api } = useAgencyState();
  const [file, setFile] = useState<{ url: string; type: string } | null>(null);

  useEffect(() => {
    const loading = api.getMedia({ params: { key: mediaKey }, query: {} }).then(
      blob => ({ url: URL.createObjectURL(blob), type: blob.type }),
      () => null,
    );
    void loading.then(setFile);
    return () => {
      void loading.then(loaded => loaded && URL.revokeObjectURL(loaded.url));
    };
  }, [api, mediaKey]);

  return file ? (
    <a
      className="attachment"
      href={file.url}
      target="_blank"
      aria-label="Open the file"
    >
      {file.type.startsWith('image/') ? <img alt="" src={file.url} /> : 'PDF'}
    </a>
  ) : (
    <span className="attachment" />
  );
}
