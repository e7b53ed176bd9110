import { MINUTE_MS, type ShiftOverview, toMs } from '@callmark/contract';
import { Anchor, Title } from '@mantine/core';
import { Facts } from '../../../components/display/Facts';
import { Card } from '../../../components/layout/Card';
import { useFormat } from '../../../lib/format';
import { useRateWording } from '../rate';
import { TypedText } from '../TypedText';
import { useT } from './locale';

function lines(...parts: (string | number | false | null)[]): string {
  return parts.filter(Boolean).join('\n');
}

export function ShiftDetails({
  shift,
  qualifications,
  forms,
}: ShiftOverview): React.JSX.Element {
  const {
    filled,
    spots,
    breakMin,
    minimumAge: age,
    whatsappLink,
    brief,
  } = shift;
  const t = useT();
  const { length } = useFormat();
  const rate = useRateWording()(shift);
  return (
    <Card>
      <Title order={2}>{t('facts.title')}</Title>
      <Facts
        facts={[
          [
            t('facts.booked'),
            lines(
              t('facts.ofSpots', { filled, spots }),
              shift.autoBook && t('facts.autoBooked'),
            ),
          ],
          [
            t('facts.length'),
            lines(
              length(toMs(shift.endTime) - toMs(shift.callTime)),
              breakMin &&
                t('facts.break', { length: length(breakMin * MINUTE_MS) }),
            ),
          ],
          [t('facts.pay'), rate],
          [t('facts.venue'), lines(shift.venueName, shift.venueAddress)],
          [
            t('facts.requires'),
            lines(...qualifications, age && t('facts.age', { age })),
          ],
          [t('facts.contact'), lines(shift.contactName, shift.contactPhone)],
          [
            t('facts.group'),
            whatsappLink && (
              <Anchor href={whatsappLink} target="_blank" rel="noreferrer">
                {t('facts.openGroup')}
              </Anchor>
            ),
          ],
          [t('facts.forms'), lines(...forms.map(({ name }) => name))],
          [t('facts.reference'), shift.reference],
        ]}
      />
      {brief && (
        <>
          <Title order={3}>{t('facts.brief')}</Title>
          <TypedText>{brief}</TypedText>
        </>
      )}
    </Card>
  );
}
