import { useFormat } from '../../lib/format';
import { useT } from './locale';

/** A function that words a span which may lack its end, or both. */
export function useSpanWords(): (
  start: string | null | undefined,
  end: string | null | undefined,
) => string {
  const t = useT();
  const format = useFormat();
  return (start, end) => {
    if (!start) {
      return '';
    }
    return end
      ? format.times(start, end)
      : t('times.since', { time: format.time(start) });
  };
}
