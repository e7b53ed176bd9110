import {
  checkInOpensAt,
  subtractDecimals,
  type TimesheetEvidence,
  whyNotApprove,
} from '@callmark/contract';
import { use } from 'react';
import { api } from '../../api';
import { fullName, useFormat } from '../../lib/format';
import { useNow } from '../../lib/now';
import { useTimeFault } from '../../lib/problems';
import { useCan, useSession } from '../../lib/session';
import { toastDone, toastProblem } from '../../lib/toast';
import { useWrite, write } from '../../lib/write';
import { type ApiForm, useApiForm } from '../forms/api-form';
import { useConfirm } from '../overlays/confirm';
import { LayerContext } from '../overlays/layer';
import { useT } from './locale';
import {
  readSpan,
  type ReadSpan,
  type TypedSpan,
  typedSpanOf,
} from './typed-span';

interface DecisionValues extends TypedSpan {
  minimum: boolean;
  note: string;
}

/** What the main button does. */
type Intent = 'times' | 'note' | 'approve' | 'query';

export interface Decision {
  /** Submitting it carries out the `intent`. */
  form: ApiForm<DecisionValues>;
  intent: Intent;
  span: ReadSpan;
  /** Each is missing where it cannot be done. */
  markNoShow?: () => void;
  rejectQuery?: () => void;
  /** Leaves any hold as it is. */
  saveNoteOnly?: () => void;
}

const FIELDS: Record<string, string> = { startAt: 'start', endAt: 'end' };

/** Every way of deciding one timesheet. They share a note, and the main one follows from what has been typed. */
export function useDecision(
  evidence: TimesheetEvidence,
  onDecided?: () => void,
): Decision {
  const { person, shift, timesheet, queries, minimumDue } = evidence;
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const confirm = useConfirm();
  const layer = use(LayerContext);
  const hasOpened = useNow() >= checkInOpensAt(shift, useSession().agency);
  const noting = useWrite(api.decideTimesheet);
  const approving = useWrite(api.approveTimesheets);
  const answering = useWrite(api.reviewHoursQuery);

  const name = fullName(person);
  const placement = { talentId: person.id, shiftId: shift.id };
  const seen = timesheet?.updatedAt;
  const storedNote = timesheet?.note ?? '';
  const openQuery = queries.find(({ status }) => status === 'open');
  const query = can(api.reviewHoursQuery) ? openQuery : undefined;
  const offered = openQuery ?? evidence.suggested;

  const spanOf = (values: DecisionValues): ReadSpan =>
    readSpan(values, offered, format.zone);
  const newNoteOf = ({ note }: DecisionValues): string | undefined =>
    note.trim() === storedNote ? undefined : note;

  function intentOf(values: DecisionValues): Intent {
    const { startAt, endAt, breakMin } = spanOf(values);
    const isRetimed =
      startAt !== offered.startAt ||
      endAt !== offered.endAt ||
      breakMin !== offered.breakMin;
    if (isRetimed || !timesheet) {
      return 'times';
    }
    if (query) {
      return values.minimum === minimumDue ? 'query' : 'times';
    }
    if (timesheet.holdReason || values.minimum !== minimumDue) {
      const mayApprove =
        can(api.approveTimesheets) && !whyNotApprove(timesheet);
      return mayApprove ? 'approve' : 'times';
    }
    const isPaidSo = startAt === timesheet.startAt && endAt === timesheet.endAt;
    return isPaidSo || newNoteOf(values) !== undefined ? 'note' : 'times';
  }

  const timeFault = useTimeFault();
  const form = useApiForm({
    endpoint: api.decideTimesheet,
    seen,
    values: {
      ...typedSpanOf(offered, format.zone),
      minimum: minimumDue,
      note: storedNote,
    },
    labels: {
      start: t('form.start'),
      startDay: t('form.startDay'),
      end: t('form.end'),
      endDay: t('form.endDay'),
      breakMin: t('form.breakMin'),
      minimum: t('form.minimumLabel'),
      note: t('form.note'),
    },
    fieldOf: path => FIELDS[path] ?? path,
    check: values => ({
      start: timeFault(values.start, spanOf(values).startAt),
      end: timeFault(values.end, spanOf(values).endAt),
    }),
    request(values) {
      const { startAt, endAt, breakMin } = spanOf(values);
      const { minimum, note } = values;
      return {
        body:
          startAt && endAt && intentOf(values) === 'times'
            ? {
                ...placement,
                startAt,
                endAt,
                breakMin,
                minimum: minimum === minimumDue ? undefined : minimum,
                note: newNoteOf(values),
              }
            : { ...placement, note },
      };
    },
    onSaved({ hours }, values) {
      toastDone(
        hours && intentOf(values) === 'times'
          ? t('done.times', { name, hours: format.hours(hours) })
          : t('common.saved'),
      );
      onDecided?.();
    },
  });
  const intent = intentOf(form.values);
  const note = newNoteOf(form.values);

  function finish(message: string): true {
    form.setInitialValues(form.getValues());
    form.colleague.keepMine();
    toastDone(message);
    layer?.close();
    onDecided?.();
    return true;
  }

  async function approve(): Promise<boolean> {
    const current =
      note === undefined
        ? timesheet
        : await noting.run({ body: { ...placement, note, seen } });
    const reply =
      current &&
      (await approving.run({
        body: {
          ids: [current.id],
          seen: { [current.id]: current.updatedAt },
          minimum: form.values.minimum,
        },
      }));
    reply?.skipped.forEach(({ reason }) => toastProblem(reason));
    return reply?.items.length === 1 && finish(t('done.approved', { name }));
  }

  async function answer(status: 'approved' | 'rejected'): Promise<boolean> {
    const reply =
      query &&
      (await answering.run({
        params: { id: query.id },
        body: { status, reviewerNote: note || null, seen: query.updatedAt },
      }));
    if (!reply) {
      return false;
    }
    if (status === 'approved') {
      return finish(
        t('done.times', { name, hours: format.hours(reply.hours) }),
      );
    }
    // It stays open, since the timesheet may now be held for another reason.
    form.setFieldValue('note', storedNote);
    form.colleague.keepMine();
    toastDone(t('done.rejected', { name }));
    return true;
  }

  async function saveNoteOnly(): Promise<void> {
    if (await noting.run({ body: { ...placement, note, seen } })) {
      form.colleague.keepMine();
      toastDone(t('common.saved'));
    }
  }

  async function markNoShow(): Promise<void> {
    const paid =
      timesheet?.onPayment &&
      can('confidential') &&
      format.money(subtractDecimals(timesheet.total, timesheet.owed));
    const agreed = await confirm({
      title: t('noShow.title', { name }),
      body: (
        <>
          {t('noShow.body')} {paid && t('noShow.takenBack', { amount: paid })}
        </>
      ),
      confirmLabel: t('action.noShow'),
      danger: true,
      action: () =>
        write(api.decideTimesheet, {
          body: { ...placement, noShow: true, note, seen },
        }),
    });
    if (agreed) {
      finish(t('done.noShow', { name }));
    }
  }

  const submits = {
    times: form.submit,
    note: form.submit,
    approve,
    query: () => answer('approved'),
  };
  const isNoShow = timesheet?.decidedBy === 'no_show' && !timesheet.holdReason;
  return {
    form: {
      ...form,
      submit: submits[intent],
      isSaving:
        form.isSaving ||
        [noting, approving, answering].some(({ isPending }) => isPending),
    },
    intent,
    span: spanOf(form.values),
    markNoShow: (timesheet || hasOpened) && !isNoShow ? markNoShow : undefined,
    saveNoteOnly:
      timesheet && note !== undefined && intent !== 'note'
        ? saveNoteOnly
        : undefined,
    rejectQuery: query && (() => answer('rejected')),
  };
}
