import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSyncExternalStore } from 'react';
import { changeWorld, useWorld } from '../world';

function everySecond(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

function clock(): string {
  return new Date().toTimeString().slice(0, 5);
}

/** What a phone draws over an app: the status bar, the home bar and, in the background, a cover. */
export function SystemLayer(): React.JSX.Element {
  const { signal, lifecycle, largeText } = useWorld();
  const time = useSyncExternalStore(everySecond, clock);
  const Signal = signal === 'offline' ? Plane : Wifi;
  return (
    <>
      {lifecycle === 'background' && (
        <button
          className="system cover"
          onClick={() => changeWorld({ lifecycle: 'foreground' })}
        >
          Return to Callmark
        </button>
      )}
      <div
        className="system bars"
        data-time={time}
        data-large-text={largeText}
        aria-hidden
      >
        <Signal size={17} strokeWidth={2.5} />
        <BatteryFull size={24} />
      </div>
    </>
  );
}
