import type { CrewStanding, Suitability } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import type { Column } from '../table/columns';
import { useT } from './locale';
import { QualificationList } from './QualificationList';
import { TwoLines } from '../display/TwoLines';
import { isBooked } from './standing';
import { Verdict } from './Verdict';
import { useCheckWording } from './wording';

interface Weighed {
  standing: CrewStanding | null;
  suitability: Suitability | null;
}

/** Of someone who is booked, only an obstacle is news. */
function verdictOn(row: Weighed): Suitability | null {
  const { cause, warnings = [] } = row.suitability ?? {};
  return isBooked(row) && !cause && warnings.length === 0
    ? null
    : row.suitability;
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
      value(row) {
        const verdict = verdictOn(row);
        return verdict && word.findings(verdict).join(', ');
      },
      cell(row) {
        const verdict = verdictOn(row);
        return verdict && <Verdict suitability={verdict} />;
      },
    },
  ];
}
