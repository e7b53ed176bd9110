import type { ToDo } from '@callmark/contract';
import { Group, Text } from '@mantine/core';
import { api } from '../../../api';
import { OfferCoverDialog } from '../../../components/cover/OfferCoverDialog';
import { PickPeopleDialog } from '../../../components/cover/PickPeopleDialog';
import { useT as useCrewT } from '../../../components/crew/locale';
import { RowButton } from '../../../components/crew/RowButton';
import { TextLink } from '../../../components/display/links';
import { PersonCell } from '../../../components/display/PersonCell';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { DecisionButton } from '../../../components/reviews/DecisionButton';
import { fullName, useFormat } from '../../../lib/format';
import { useWrite } from '../../../lib/write';
import { useT } from '../locale';
import { ShiftFacts } from './ShiftFacts';

type Item = ToDo<'unfilled_shift'>;

function Waiting({ id, person }: Item['waiting'][number]): React.JSX.Element {
  const t = useCrewT();
  const name = fullName(person);
  const booking = useWrite(api.book, t('booked', { name }));
  return (
    <Group justify="space-between" wrap="nowrap">
      <PersonCell name={name} detail={person.phone} />
      <RowButton
        name={name}
        loading={booking.isPending}
        onClick={() => booking.run({ params: { id } })}
      >
        {t('book')}
      </RowButton>
    </Group>
  );
}

export function UnfilledShift({
  shift,
  droppedOut,
  waiting,
  waitingCount,
  openOffers,
}: Item): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const openDialog = useOpenDialog();
  return (
    <>
      <Notice
        tone="warning"
        title={t('unfilled.toFill', { count: shift.spots - shift.filled })}
      >
        {droppedOut.length > 0 &&
          t('unfilled.droppedOut', {
            names: format.list(droppedOut.map(fullName)),
          })}
      </Notice>
      <ShiftFacts
        shift={shift}
        more={[
          [
            t('unfilled.offered'),
            openOffers > 0 && t('people', { count: openOffers }),
          ],
        ]}
      />
      <Section
        title={t('shift.waiting')}
        description={waitingCount === 0 && t('unfilled.nobodyWaits')}
      >
        {waiting.map(applicant => (
          <Waiting key={applicant.id} {...applicant} />
        ))}
        {waitingCount > waiting.length && (
          <Text size="sm">
            <TextLink to="/shifts/$id" params={{ id: shift.id }}>
              {t('unfilled.seeAll', { count: waitingCount })}
            </TextLink>
          </Text>
        )}
      </Section>
      <LayerFooter>
        <DecisionButton
          onDecide={() =>
            openDialog(close => (
              <PickPeopleDialog
                title={t('unfilled.pick')}
                shift={shift}
                onClose={close}
              />
            ))
          }
        >
          {t('unfilled.pick')}
        </DecisionButton>
        <DecisionButton
          shortcut="A"
          onDecide={() =>
            openDialog(close => (
              <OfferCoverDialog shift={shift} onClose={close} />
            ))
          }
        >
          {t('unfilled.offer')}
        </DecisionButton>
      </LayerFooter>
    </>
  );
}
