import type { Shift } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import { useCan } from '../../lib/session';
import { useT } from './locale';

/** A function that words a shift's pay, as "£12.50 an hour". It gives nothing to a role that sees no money. */
export function useRateWording(): (
  shift: Pick<Shift, 'payRate' | 'payUnit'>,
) => string {
  const t = useT();
  const format = useFormat();
  const seesMoney = useCan()('confidential');
  return ({ payRate, payUnit }) =>
    seesMoney ? t(`rates.${payUnit}`, { rate: format.money(payRate) }) : '';
}
