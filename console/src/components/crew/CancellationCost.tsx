import type { CancellationPreview } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import { Notice } from '../feedback/Notice';
import { useT } from './locale';

export function CancellationCost({
  told,
  checkedIn,
  owedTo,
  amount,
}: CancellationPreview): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  return (
    <Notice
      tone={owedTo + checkedIn > 0 ? 'warning' : 'muted'}
      title={told > 0 ? t('cost.told', { count: told }) : t('cost.nobody')}
    >
      {owedTo > 0 && (
        <div>
          {t('cost.due', { count: owedTo, amount: format.money(amount) })}
        </div>
      )}
      {checkedIn > 0 && <div>{t('cost.checkedIn', { count: checkedIn })}</div>}
      {owedTo + checkedIn === 0 && <div>{t('cost.free')}</div>}
    </Notice>
  );
}
