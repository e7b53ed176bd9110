import {
  type AvailabilitySlot,
  slotFault,
  whyNotAddSlot,
} from '@callmark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { selectSlotsByStart } from '../../redux/selectors/availability';
import { useWeekdayName } from './useWeekdayName';
import {
  areHalves,
  type Hours,
  isSameSpan,
  PRESETS,
  rangeOf,
  spansFor,
  WEEK,
} from './week';

/** A slot to edit, or the day that a new one starts with, if any. */
export type SlotSubject = Partial<AvailabilitySlot>;

interface SlotForm {
  weekdays: readonly number[];
  toggle: (weekday: number) => void;
  hours: Hours;
  setHours: (change: Partial<Hours>) => void;
  attempt: number;
  daysError: string | undefined;
  endError: string | undefined;
  overlap: string | undefined;
  /** Splits hours that pass midnight, so the button that runs it must say so. */
  save: Action;
}

export function useSlotForm(
  subject: SlotSubject,
  onSaved: () => void,
): SlotForm {
  const { t } = useTranslation();
  const { availability } = useServices();
  const wording = useWording();
  const nameOf = useWeekdayName();
  const slots = useAppSelector(selectSlotsByStart);
  const [idsAtOpening] = useState(() => new Set(slots.map(({ id }) => id)));
  const [otherHalf] = useState(() => {
    const edited = slots.find(({ id }) => id === subject.id);
    return edited && slots.find(slot => areHalves(slot, edited));
  });
  const [weekdays, setWeekdays] = useState(
    WEEK.filter(weekday => weekday === subject.weekday),
  );
  const [hours, setHours] = useState<Hours>({ ...PRESETS.daytime, ...subject });
  const [attempt, setAttempt] = useState(0);
  const tried = attempt > 0;

  const others = slots.filter(({ id }) => id !== subject.id);
  // Each slot is a call of its own. After a failure part-way, those that arrived are not overlaps.
  const arrived = others.filter(({ id }) => !idsAtOpening.has(id));
  const spans = spansFor(weekdays, hours).filter(
    span => !arrived.some(slot => isSameSpan(slot, span)),
  );
  // Overnight hours take the place of both halves of the night that is being edited.
  const onOtherHalf =
    otherHalf && slotFault(hours)
      ? spans.find(span => whyNotAddSlot(span, [otherHalf]))
      : undefined;
  const onSubject = spans.find(span => span !== onOtherHalf);
  const clashes = others.filter(
    slot =>
      whyNotAddSlot(slot, spans) && !(onOtherHalf && slot.id === otherHalf?.id),
  );

  const save = useAction(async () => {
    setAttempt(attempt + 1);
    if (weekdays.length === 0 || clashes.length > 0) {
      return;
    }
    const replaced = new Map([
      [onSubject, subject.id],
      [onOtherHalf, otherHalf?.id],
    ]);
    for (const span of spans) {
      const id = replaced.get(span);
      await (id ? availability.editSlot(id, span) : availability.addSlot(span));
    }
    onSaved();
  });

  return {
    weekdays,
    hours,
    save,
    attempt,
    toggle: toggled =>
      setWeekdays(
        subject.id
          ? [toggled]
          : WEEK.filter(day => weekdays.includes(day) !== (day === toggled)),
      ),
    setHours(change) {
      const { start, end } = { ...hours, ...change };
      // No picker offers 24:00, and an end at midnight can mean nothing else.
      setHours({ start, end: end === '00:00' ? '24:00' : end });
    },
    daysError:
      tried && weekdays.length === 0 ? t('availability.noDay') : undefined,
    endError: wording.fault(slotFault(hours)),
    overlap:
      tried && clashes.length > 0
        ? [
            wording.refusal('slot_overlap'),
            ...clashes.map(slot => `${nameOf(slot.weekday)} ${rangeOf(slot)}`),
          ].join('\n')
        : undefined,
  };
}
