import type { Point } from '@callmark/contract';
import { MapPin } from 'lucide-react';
import { useFormat } from '../../lib/format';
import { useT } from './locale';
import classes from './VenuePlan.module.css';

const WALKED_METRES_A_MINUTE = 80;

/** The ring grows with the radius, but slowly, so that 20 m and 20 km both fit. */
function ringSize(radiusM: number): number {
  return Math.min(190, Math.max(100, 40 + 42 * Math.log10(radiusM)));
}

interface VenuePlanProps {
  point: Point | undefined;
  radiusM: number;
}

/** A venue and its check-in radius, drawn as the app draws them. There are no map tiles to load. */
export function VenuePlan({
  point,
  radiusM,
}: VenuePlanProps): React.JSX.Element {
  const t = useT();
  const distance = useFormat().distance(radiusM);
  return (
    <div className={classes.plan} data-tone={point ? 'accent' : 'muted'}>
      <div
        className={classes.ring}
        role="img"
        aria-label={t('plan', { distance })}
        style={{ width: ringSize(radiusM) }}
      >
        <MapPin size={30} />
        <span>{distance}</span>
      </div>
      <div className={classes.legend}>
        <span>
          {point
            ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`
            : t('unplaced')}
        </span>
        <span>
          {t('walk', { minutes: Math.ceil(radiusM / WALKED_METRES_A_MINUTE) })}
        </span>
      </div>
    </div>
  );
}
