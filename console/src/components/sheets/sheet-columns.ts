import type { ImportField, Profile, ScheduledShift } from '@callmark/contract';
import { api } from '../../api';
import { useAll } from '../../lib/list';
import type { Column, PlainValue } from '../table/columns';
import { useT as useFieldT } from './locale';

// The columns of a file that can be edited in a spreadsheet and imported again.

type Spec<Row> = Pick<Column<Row>, 'kind' | 'value'>;

function useColumns<Row extends object>(
  specs: Partial<Record<ImportField, Spec<Row>>>,
): Column<Row>[] {
  const t = useFieldT();
  return Object.entries(specs).map(([id, spec]) => ({
    id,
    header: t(id as ImportField),
    value: row => Reflect.get(row, id) as PlainValue,
    ...spec,
  }));
}

export function usePeopleSheet(): Column<Profile>[] {
  return useColumns<Profile>({
    payrollRef: {},
    firstName: {},
    lastName: {},
    email: {},
    phone: {},
    dateOfBirth: { kind: 'day' },
    addressLine: {},
    postcode: {},
    roles: { value: ({ roles }) => roles.join('; ') },
    weeklyHoursLimit: { kind: 'hours' },
    bankLast4: {},
    language: {},
  });
}

export function useShiftSheet(): Column<ScheduledShift>[] {
  const t = useFieldT();
  const qualifications = useAll(
    api.listQualifications,
    {},
    { dependsOn: ['qualifications'] },
  );
  return useColumns<ScheduledShift>({
    reference: {},
    event: { value: ({ eventName }) => eventName },
    client: {},
    title: {},
    role: {},
    callTime: { kind: 'instant' },
    endTime: { kind: 'instant' },
    breakMin: { kind: 'number' },
    payRate: { kind: 'money' },
    payUnit: { value: ({ payUnit }) => t(payUnit) },
    venueName: {},
    venueAddress: {},
    venueLat: { kind: 'number' },
    venueLng: { kind: 'number' },
    qualifications: {
      value: ({ qualificationIds }) =>
        qualifications.data
          ?.filter(({ id }) => qualificationIds.includes(id))
          .map(({ name }) => name)
          .join('; '),
    },
    minimumAge: { kind: 'number' },
    brief: {},
    contactName: {},
    contactPhone: {},
    whatsappLink: {},
    spots: { kind: 'number' },
  });
}
