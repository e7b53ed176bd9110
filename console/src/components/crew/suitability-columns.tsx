import type { BookingCheck, Suitability } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import type { Column } from '../table/columns';
import { useT } from './locale';
import { QualificationList } from './QualificationList';
import { TwoLines } from '../display/TwoLines';
import { Verdict } from './Verdict';
import { useCheckWording } from './wording';

interface Weighed {
  suitability: Suitability | null;
  overridden?: BookingCheck[];
}

/** `room` is the width that the table's other columns need. These give way as it runs short. */
export function useSuitabilityColumns(room: number): Column<Weighed>[] {
  const t = useT();
  const format = useFormat();
  const word = useCheckWording();
  const hours = (value: string): string => `${format.number(value)}\u00a0h`;
  return [
    {
      id: 'qualifications',
      header: t('qualifications'),
      hideBelow: room + 420,
      value: ({ suitability }) =>
        suitability?.qualifications.map(word.qualification).join(', '),
      cell: ({ suitability }) =>
        suitability && <QualificationList {...suitability} />,
    },
    {
      id: 'week',
      header: t('week'),
      kind: 'hours',
      width: 92,
      hideBelow: room + 290,
      value: ({ suitability }) => suitability?.weekHours,
      cell: ({ suitability }) =>
        suitability && (
          <TwoLines
            detail={
              suitability.weeklyHoursLimit &&
              t('weekLimit', { hours: hours(suitability.weeklyHoursLimit) })
            }
          >
            {hours(suitability.weekHours)}
          </TwoLines>
        ),
    },
    {
      id: 'availability',
      header: t('availability'),
      width: 196,
      value: ({ suitability }) =>
        suitability && word.findings(suitability).join(', '),
      cell: ({ suitability, overridden }) =>
        suitability && (
          <Verdict suitability={suitability} overridden={overridden} />
        ),
    },
  ];
}
