import type { ImportFault } from '@callmark/contract';
import { Button, Group, Stack } from '@mantine/core';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { useT } from '../locale';
import type { Review } from '../use-import';
import { useWording } from '../wording';
import { ConstantInput } from './ConstantInput';
import { FaultyRows } from './FaultyRows';
import { UnplacedVenue } from './UnplacedVenue';

/** These name a row, but are put right for the whole file. */
const FILE_WIDE = ['ambiguous_date', 'repeated_column', 'venue_unplaced'];
/** No two people share these. */
const PERSONAL = ['fullName', 'email'];

function isInARow({ line, code }: ImportFault): boolean {
  return line !== null && !FILE_WIDE.includes(code);
}

/** A fault of the whole file, with its remedy where the page has one. */
function FileFault({
  fault,
  ...review
}: Review & { fault: ImportFault }): React.JSX.Element {
  const { report, change } = review;
  const { code, message, field, cell } = fault;
  const t = useT();
  const word = useWording();
  const format = useFormat();
  const column = report.columns[fault.column ?? -1];

  if (code === 'ambiguous_date') {
    const choices = report.dateChoices.map(({ order, day }) => (
      <Button
        key={order}
        size="xs"
        variant="default"
        onClick={() => change({ dateOrder: order })}
      >
        {format.day(day, 'dated')}
      </Button>
    ));
    return (
      <Notice
        tone="danger"
        title={t('faults.whichDay', { cell })}
        action={<Group gap="xs">{choices}</Group>}
      >
        {message}
      </Notice>
    );
  }
  if (code === 'missing_column') {
    const canBeGiven = field && !PERSONAL.includes(field);
    return (
      <Notice
        tone="danger"
        title={message}
        action={canBeGiven && <ConstantInput {...review} field={field} />}
      >
        {canBeGiven && t('faults.chooseColumn')}
      </Notice>
    );
  }
  const subject = column ? word.heading(column) : field && word.field(field);
  return (
    <Notice tone="danger" title={subject ?? undefined}>
      {message}
    </Notice>
  );
}

export function Faults(review: Review): React.JSX.Element | null {
  const { faults, faultCount, unplacedVenues } = review.report;
  const t = useT();
  const inRows = faults.filter(isInARow);
  if (faultCount === 0) {
    return null;
  }

  return (
    <Section
      title={t('faults.title', { count: faultCount })}
      description={inRows.length > 0 && t('faults.about')}
    >
      <Stack gap="xs">
        {faults
          .filter(fault => !isInARow(fault) && fault.code !== 'venue_unplaced')
          .map(fault => (
            <FileFault
              key={`${fault.code} ${fault.field} ${fault.column}`}
              {...review}
              fault={fault}
            />
          ))}
        {unplacedVenues.map(venue => (
          <UnplacedVenue key={venue.name} {...review} venue={venue} />
        ))}
        {inRows.length > 0 && <FaultyRows {...review} faults={inRows} />}
        {faults.length < faultCount && (
          <Notice>{t('faults.unlisted', { count: faults.length })}</Notice>
        )}
      </Stack>
    </Section>
  );
}
