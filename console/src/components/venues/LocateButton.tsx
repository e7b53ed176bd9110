import { Button } from '@mantine/core';
import { LocateFixed } from 'lucide-react';
import { useState } from 'react';
import { useT } from './locale';

const TIMEOUT_MS = 15_000;

interface LocateButtonProps {
  onFound: (coordinates: GeolocationCoordinates) => void;
  onFailed: (sentence: string) => void;
}

export function LocateButton({
  onFound,
  onFailed,
}: LocateButtonProps): React.JSX.Element {
  const t = useT();
  const [isLocating, setLocating] = useState(false);

  function locate(): void {
    setLocating(true);
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        setLocating(false);
        onFound(coords);
      },
      error => {
        setLocating(false);
        onFailed(
          t(error.code === error.PERMISSION_DENIED ? 'denied' : 'notLocated'),
        );
      },
      { enableHighAccuracy: true, timeout: TIMEOUT_MS },
    );
  }

  return (
    <Button
      size="xs"
      variant="default"
      leftSection={<LocateFixed size={14} />}
      loading={isLocating}
      onClick={locate}
    >
      {t('locate')}
    </Button>
  );
}
