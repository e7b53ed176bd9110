import type { CrewGroup, CrewPlace } from '@callmark/contract';
import { api } from '../../../api';
import { useT as useCrewT } from '../../../components/crew/locale';
import { Remark } from '../../../components/crew/Remark';
import { StandingPill } from '../../../components/crew/StandingPill';
import { useSuitabilityColumns } from '../../../components/crew/suitability-columns';
import { TwoLines } from '../../../components/display/TwoLines';
import { PersonCell } from '../../../components/display/PersonCell';
import { PhoneLink } from '../../../components/display/PhoneLink';
import type { Column } from '../../../components/table/columns';
import { inOneLine, useFormat } from '../../../lib/format';
import { useCan } from '../../../lib/session';
import { whenOf } from '../shift-facts';
import { CrewActions } from './CrewActions';
import { useT } from './locale';
import type { Subject } from './subject';

/** What a column of names needs. */
const NAME_WIDTH = 180;

/** A column that would say the same of every row is left to the export. */
export function useCrewColumns(
  { kind }: Subject,
  group: CrewGroup,
  rows: CrewPlace[],
): Column<CrewPlace>[] {
  const t = useT();
  const crewT = useCrewT();
  const format = useFormat();
  const mayAct = useCan()(api.book) && group !== 'off';
  const shownIf = (isShown: boolean): number => (isShown ? 0 : Infinity);

  const facts: Column<CrewPlace>[] = [
    {
      id: group,
      header: t('person'),
      value: ({ name }) => name,
      cell: ({ name, phone }) => (
        <PersonCell name={name} detail={phone && <PhoneLink phone={phone} />} />
      ),
      sortable: true,
    },
    {
      id: 'phone',
      header: t('common.phone'),
      value: ({ phone }) => phone,
      hideBelow: Infinity,
    },
    {
      id: 'shift',
      header: t('shift'),
      width: 180,
      hideBelow: shownIf(kind === 'event'),
      value: place => inOneLine(place.role, whenOf(place, format)),
      cell: place => (
        <TwoLines detail={whenOf(place, format)}>{place.role}</TwoLines>
      ),
    },
    {
      id: 'standing',
      header: t('common.status'),
      width: group === 'booked' ? 180 : undefined,
      hideBelow: shownIf(
        rows.some(
          ({ standing }) =>
            standing !== 'applied' && standing !== 'waiting_list',
        ),
      ),
      sortable: true,
      value: ({ standing }) => crewT(`standing.${standing}`),
      cell: ({ standing, reason }) => (
        <>
          <StandingPill standing={standing} />
          <Remark>{reason}</Remark>
        </>
      ),
    },
    {
      id: 'reason',
      header: t('reason'),
      value: ({ reason }) => reason,
      hideBelow: Infinity,
    },
  ];
  const hasRequests = rows.some(
    ({ standing }) => standing === 'asks_to_drop_out',
  );
  const actions: Column<CrewPlace> = {
    id: 'actions',
    header: t('actions'),
    width: group === 'applied' ? 236 : 120 + (hasRequests ? 64 : 0),
    hideBelow: shownIf(mayAct),
    cell: place => <CrewActions place={place} group={group} />,
  };
  const suitability = useSuitabilityColumns(
    [...facts, actions]
      .filter(({ hideBelow }) => !hideBelow)
      .reduce((sum, { width }) => sum + (width ?? NAME_WIDTH), 0),
  );
  return [
    ...facts,
    ...(rows.some(place => place.suitability) ? suitability : []),
    actions,
  ];
}
