import { outcomeOf, type Review } from '@callmark/contract';
import type { AgencyState } from './agency-state';
import type { ActionProps } from './parts/Action';

/** Something that waits for the agency's yes or no. */
export interface OpenRequest {
  id: string;
  talentId: string;
  createdAt: string;
  facts: (string | null | undefined)[];
  mediaKey?: string;
  answers: [yes: ActionProps, ...others: ActionProps[]];
}

type ReviewCall = (request: {
  params: { id: string };
  body: Review;
}) => Promise<unknown>;

function verdicts(
  call: ReviewCall,
  id: string,
  whyNot: string,
): OpenRequest['answers'] {
  const give = (body: Review) => () => call({ params: { id }, body });
  return [
    {
      label: 'Approve',
      done: 'Approved.',
      run: give({ status: 'approved', reviewerNote: null }),
    },
    {
      label: 'Reject',
      done: `Rejected: “${whyNot}”`,
      run: give({ status: 'rejected', reviewerNote: whyNot }),
    },
  ];
}

export function shiftLine(
  { shiftOf, format }: AgencyState,
  shiftId: string | null,
): string | undefined {
  const shift = shiftOf(shiftId);
  return shift && `${shift.title} · ${format.date(shift.callTime)}`;
}

export function openRequests(
  agencyState: AgencyState,
): Record<string, OpenRequest[]> {
  const { api, format } = agencyState;
  return {
    Applicants: agencyState.applications
      .filter(application => {
        const shift = agencyState.shiftOf(application.shiftId);
        return (
          shift &&
          outcomeOf(application, shift, agencyState.readAt) === 'applied'
        );
      })
      .map(params => ({
        ...params,
        facts: [shiftLine(agencyState, params.shiftId)],
        answers: [
          { label: 'Book', done: 'Booked.', run: () => api.book({ params }) },
          {
            label: 'Decline',
            done: 'Declined.',
            run: () => api.decline({ params }),
          },
        ],
      })),
    'Can’t make it': agencyState.applications
      .filter(
        ({ status, releaseRequestedAt }) =>
          status === 'booked' && releaseRequestedAt,
      )
      .map(params => ({
        ...params,
        facts: [
          shiftLine(agencyState, params.shiftId),
          params.releaseReason,
          'The booking stands until you release it.',
        ],
        answers: [
          {
            label: 'Release',
            done: 'The spot is free again.',
            run: () => api.cancelBooking({ params }),
          },
          {
            label: 'Keep booked',
            done: 'The booking stands.',
            run: () => api.keepBooking({ params }),
          },
        ],
      })),
    'Hours queries': agencyState.hoursQueries
      .filter(({ status }) => status === 'open')
      .map(query => ({
        ...query,
        facts: [
          shiftLine(agencyState, query.shiftId),
          `${format.times(query.startAt, query.endAt)} less ${query.breakMin} min · ${query.hours} h`,
          query.note,
        ],
        answers: verdicts(
          api.reviewHoursQuery,
          query.id,
          'The venue’s sheet shows the clocked hours.',
        ),
      })),
    Expenses: agencyState.expenses
      .filter(({ status }) => status === 'submitted')
      .map(expense => ({
        ...expense,
        mediaKey: expense.receiptKey,
        facts: [
          `${format.money(expense.amount, expense.currency)} · ${expense.category} · ${format.day(expense.date, 'bare')}`,
          expense.note,
        ],
        answers: verdicts(
          api.reviewExpense,
          expense.id,
          'We need an itemised receipt.',
        ),
      })),
    Documents: agencyState.documents
      .filter(({ status }) => status === 'pending')
      .map(paper => ({
        ...paper,
        mediaKey: paper.fileKey,
        facts: [
          paper.label || paper.type.replaceAll('_', ' '),
          paper.expiresOn && `Expires ${format.day(paper.expiresOn, 'dated')}`,
        ],
        answers: verdicts(
          api.reviewDocument,
          paper.id,
          'Please show all four corners.',
        ),
      })),
    'Time off': agencyState.timeOff
      .filter(({ status }) => status === 'requested')
      .map(days => ({
        ...days,
        facts: [format.days(days.startDate, days.endDate), days.reason],
        answers: verdicts(
          api.reviewTimeOff,
          days.id,
          'We are short of people on those days.',
        ),
      })),
  };
}
