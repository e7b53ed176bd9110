import { clocksDiffer } from '@callmark/contract';
import { Globe } from 'lucide-react';
import { useFormat } from '../lib/format';
import { useNow } from '../lib/now';
import classes from './Frame.module.css';
import { useT } from './locale';

const BROWSER_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Says whose clocks the console shows, when they are not the reader's. */
export function AgencyClock(): React.JSX.Element | null {
  const t = useT();
  const { zone, time } = useFormat();
  const now = useNow();
  if (!clocksDiffer(now, zone, BROWSER_ZONE)) {
    return null;
  }
  const note = t('zone', {
    place: zone.split('/').at(-1)?.replaceAll('_', ' '),
  });
  return (
    <div className={classes.clock} title={note}>
      <Globe size={14} />
      <span>{note}</span>
      <time>{time(now)}</time>
    </div>
  );
}
