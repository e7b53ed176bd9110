import { subtractDecimals, toHundredths } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { ContactAgency } from '../../../components/buttons/ContactAgency';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectPayPolicy } from '../../../redux/selectors/estimates';
import { selectTimesheets } from '../../../redux/selectors/records';
import {
  needsTimes,
  payStatusOf,
  type Work,
  worthOf,
} from '../../../redux/selectors/work';
import { minutesCut } from '../timesheet/paid-time';
import { usePayWords } from '../usePayWords';
import { QueryButton } from './QueryButton';
import { Remark } from './Remark';

interface WorkRemarkProps {
  work: Work;
  /** Leaves out the way to the hours form, where the screen already has one. */
  withoutQuery?: boolean;
}

/** Why a shift's pay is waiting or is not what its rules give, and what happens next. Ordinary pay gets no remark. */
export function WorkRemark({
  work,
  withoutQuery,
}: WorkRemarkProps): React.JSX.Element | null {
  const { shift, timesheet, hold, owed, pay } = work;
  const { t } = useTranslation();
  const words = usePayWords();
  const policy = useAppSelector(selectPayPolicy);
  const timesheets = useAppSelector(selectTimesheets);
  const query = !withoutQuery && <QueryButton shift={shift} />;

  if (payStatusOf(work) === 'unsent') {
    return <Remark message={t('pay.remarks.unsent')} />;
  }
  if (hold === 'part_paid') {
    return (
      <Remark
        urgent
        message={t('pay.holds.part_paid', {
          amount: words.money(owed ?? '0.00'),
        })}
      >
        <ContactAgency />
      </Remark>
    );
  }
  if (hold) {
    return (
      <Remark urgent={needsTimes(work)} message={t(`pay.holds.${hold}`)}>
        {needsTimes(work) && query}
      </Remark>
    );
  }
  if (timesheet?.decidedBy === 'no_show') {
    return <Remark message={t('pay.remarks.noShow')}>{query}</Remark>;
  }
  const cut = minutesCut(work, policy, timesheets);
  if (cut > 0) {
    return (
      <Remark
        urgent
        message={t('pay.remarks.cut', { length: words.minutes(cut) })}
      >
        {query}
      </Remark>
    );
  }
  const onTop = subtractDecimals(worthOf(work) ?? '0.00', pay?.total ?? '0.00');
  return toHundredths(onTop) > 0 ? (
    <Remark
      message={t(`pay.remarks.${pay ? 'onTop' : 'byHand'}`, {
        amount: words.money(onTop),
      })}
    />
  ) : null;
}
