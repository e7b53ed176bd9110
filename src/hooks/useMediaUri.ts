import { useEffect, useState } from 'react';
import type { KeptFile } from '../device/files';
import { selectIsOnline } from '../redux/selectors/connection';
import { useAppSelector } from './useAppSelector';
import { useIsLocked } from './useIsLocked';
import { useServices } from './useServices';

/** A media key on the server, or a file that is still on the phone. */
export type MediaSource = string | KeptFile;

interface Loaded {
  uri?: string;
  failed?: boolean;
}

/** An address for `Image`. A failed download is tried again on reconnecting or unlocking. */
export function useMediaUri(source: MediaSource): Loaded {
  const { media } = useServices();
  const online = useAppSelector(selectIsOnline);
  const locked = useIsLocked();
  const [loaded, setLoaded] = useState<Loaded & { source?: MediaSource }>({});

  useEffect(() => {
    let wanted = true;
    media.uri(source).then(
      uri => wanted && setLoaded({ source, uri }),
      () => wanted && setLoaded({ source, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [media, source, online, locked]);

  return loaded.source === source ? loaded : {};
}
