import { outcomeOf, type Review } from '@callmark/contract';
import { CREW_PREFIX } from '../../sample/people';
import type { AgencyState } from './agency-state';
import type { ActionProps } from './parts/Action';

/** Something that waits for the agency's yes or no. */
interface OpenRequest {
  id: string;
  talentId: string;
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
  { id, updatedAt: seen }: { id: string; updatedAt: string },
  whyNot: string,
): OpenRequest['answers'] {
  const give = (body: Review) => () =>
    call({ params: { id }, body: { ...body, seen } });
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

function shiftLine(
  { shiftOf, format }: AgencyState,
  shiftId: string | null,
): string | undefined {
  const shift = shiftOf(shiftId);
  return shift && `${shift.title} · ${format.date(shift.callTime)}`;
}

function everyonesRequests(
  agencyState: AgencyState,
): Record<string, OpenRequest[]> {
  const { api, format } = agencyState;
  return {
    Applicants: agencyState.applicants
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
    'Can’t make it': agencyState.dropOuts.map(params => ({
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
    'Hours queries': agencyState.hoursQueries.map(query => ({
      ...query,
      facts: [
        shiftLine(agencyState, query.shiftId),
        `${format.times(query.startAt, query.endAt)} less ${query.breakMin} min · ${query.hours} h`,
        query.note,
      ],
      answers: verdicts(
        api.reviewHoursQuery,
        query,
        'The venue’s sheet shows the clocked hours.',
      ),
    })),
    Expenses: agencyState.expenses.map(expense => ({
      ...expense,
      mediaKey: expense.receiptKey,
      facts: [
        `${format.money(expense.amount, expense.currency)} · ${expense.category} · ${format.day(expense.date, 'bare')}`,
        expense.note,
      ],
      answers: verdicts(
        api.reviewExpense,
        expense,
        'We need an itemised receipt.',
      ),
    })),
    Documents: agencyState.documents.map(paper => ({
      ...paper,
      mediaKey: paper.fileKey,
      facts: [
        paper.label || paper.type.replaceAll('_', ' '),
        paper.expiresOn && `Expires ${format.day(paper.expiresOn, 'dated')}`,
      ],
      answers: verdicts(
        api.reviewDocument,
        paper,
        'Please show all four corners.',
      ),
    })),
    'Time off': agencyState.timeOff.map(days => ({
      ...days,
      facts: [format.days(days.startDate, days.endDate), days.reason],
      answers: verdicts(
        api.reviewTimeOff,
        days,
        'We are short of people on those days.',
      ),
    })),
    'Time off to take back': agencyState.takeBacks.map(days => ({
      ...days,
      facts: [format.days(days.startDate, days.endDate)],
      answers: verdicts(
        api.answerTakeBack,
        days,
        'We have already found cover.',
      ),
    })),
  };
}

/** By kind, newest first. The crew's are left for the console's To do. */
export function openRequests(
  agencyState: AgencyState,
): [title: string, OpenRequest[]][] {
  const crew = new Set(
    agencyState.talent
      .filter(({ payrollRef }) => payrollRef?.startsWith(CREW_PREFIX))
      .map(({ id }) => id),
  );
  return Object.entries(everyonesRequests(agencyState)).flatMap(
    ([title, all]) => {
      const requests = all.filter(({ talentId }) => !crew.has(talentId));
      return requests.length > 0 ? [[title, requests]] : [];
    },
  );
}
