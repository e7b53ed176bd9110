import type { ToDo } from '@callmark/contract';
import { useT as useCrewT } from '../../../components/crew/locale';
import { useCheckWording } from '../../../components/crew/wording';
import { Facts } from '../../../components/display/Facts';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { inOneLine, useFormat } from '../../../lib/format';
import { useT } from '../locale';
import { useObstacles } from '../obstacles';
import { ShiftFacts } from './ShiftFacts';

/** What the booking rules make of a person on a shift. */
export function Checks({
  item,
}: {
  item: ToDo<'application' | 'failing_booking'>;
}): React.JSX.Element {
  const t = useT();
  const crewT = useCrewT();
  const format = useFormat();
  const word = useCheckWording();
  const obstacles = useObstacles()(item);
  const { kind, shift, suitability, application } = item;
  const { warnings, weekHours, weeklyHoursLimit, qualifications } = suitability;
  const limit =
    weeklyHoursLimit &&
    crewT('weekLimit', { hours: format.hours(weeklyHoursLimit) });

  return (
    <>
      {obstacles.length > 0 ? (
        <Notice tone="danger" title={t(`checks.${kind}`)}>
          {obstacles.map(obstacle => (
            <div key={obstacle}>{obstacle}</div>
          ))}
        </Notice>
      ) : (
        warnings.length === 0 && (
          <Notice tone="accent" title={t('checks.passes')} />
        )
      )}
      {warnings.length > 0 && (
        <Notice tone="warning">
          {warnings.map(warning => crewT(`checks.${warning}`)).join(' · ')}
        </Notice>
      )}
      <ShiftFacts shift={shift} />
      <Section title={item.person.firstName}>
        <Facts
          facts={[
            [
              t('checks.applied'),
              kind === 'application' && format.relative(application.createdAt),
            ],
            [t('checks.week'), inOneLine(format.hours(weekHours), limit)],
            [
              crewT('availability'),
              warnings.includes('outside_availability')
                ? crewT('checks.outside_availability')
                : crewT(
                    suitability.hasAvailability
                      ? 'available'
                      : 'noAvailability',
                  ),
            ],
            [
              crewT('qualifications'),
              qualifications.map(word.qualification).join('\n'),
            ],
          ]}
        />
      </Section>
    </>
  );
}
