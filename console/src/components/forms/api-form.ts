import type { Endpoint } from '@callmark/contract';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { useRef, useState } from 'react';
import { isOutage, refusalOf, type Reply, type Request } from '../../api';
import { useFaults } from '../../lib/problems';
import { toastDone, toastProblem } from '../../lib/toast';
import { write } from '../../lib/write';
import { useT } from '../locale';
import {
  type ColleagueChanges,
  useColleagueChanges,
} from './colleague-changes';
import { differingFields, type FieldOf } from './merge';

interface Wording<Values> {
  /** `getInputProps` gives these to the fields, and they name what a colleague changed. */
  labels?: { [Field in keyof Values]?: string };
  /** How to word a colleague's value, where it is an id or a list. */
  show?: { [Field in keyof Values]?: (value: Values[Field]) => string };
}

interface Options<Values, E extends Endpoint> extends Wording<NoInfer<Values>> {
  endpoint: E;
  /** What the fields start with. For an edit, derive them from the query's record on every render. */
  values: Values;
  /** For an edit: that record's `updatedAt`. */
  seen?: string;
  request: (values: Values) => Request<NoInfer<E>>;
  /** Faults by field, beyond those that the endpoint's own schema finds. */
  check?: (values: Values) => Record<string, string | false | null | undefined>;
  /** The field that shows a fault of the body, where their names differ. */
  fieldOf?: (path: string) => string;
  /** What to say once it is saved. */
  done?: string | ((reply: Reply<E>) => string);
  onSaved?: (reply: Reply<E>, values: Values) => void;
}

export interface ApiForm<Values>
  extends UseFormReturnType<Values>, Wording<Values> {
  /** Resolves with whether it was saved. `Form` calls it. */
  submit: (close?: () => void) => Promise<boolean>;
  isSaving: boolean;
  hasChanges: () => boolean;
  /** Why the last attempt failed. */
  failure: unknown;
  colleague: ColleagueChanges<Values>;
}

type Body = Record<string, unknown>;

/** A repeated id is answered with the stored record, so a field that was changed since a lost reply was not saved. */
function lacksLaterChanges(reply: unknown, lost: Body, sent: Body): boolean {
  const stored = Object(reply) as Body;
  const unsaved = differingFields(stored, sent);
  return differingFields(lost, sent).some(
    field =>
      field in stored &&
      unsaved.includes(field) &&
      !differingFields(stored, lost).includes(field),
  );
}

/**
 * A Mantine form that saves to an endpoint. It checks with the endpoint's schema, shows
 * the server's faults at their fields, sends `seen` and an `id`, and never drops what was typed.
 */
export function useApiForm<Values extends object, E extends Endpoint>(
  options: Options<Values, E>,
): ApiForm<Values> {
  const {
    endpoint,
    values,
    seen,
    labels,
    show,
    fieldOf = path => path,
    done,
  } = options;
  const t = useT();
  const faultsIn = useFaults();
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const attempt = useRef<{ id: string; lost?: Body }>(null);
  const form: UseFormReturnType<Values> = useForm<Values>({
    initialValues: values,
    enhanceGetInputProps({ field }) {
      const label = labels?.[field as FieldOf<Values>];
      return label ? { label } : undefined;
    },
  });
  const colleague = useColleagueChanges(form, values, seen, isSaving);

  function atFields(faults: Record<string, string> = {}): [string, string][] {
    return Object.entries(faults).map(([path, fault]) => [
      fieldOf(path),
      fault,
    ]);
  }

  async function submit(close?: () => void): Promise<boolean> {
    const typed = form.getValues();
    const request = options.request(typed);
    const { body = {} } = request as { body?: Body };
    const faults = [
      ...atFields(faultsIn(endpoint.body, body)),
      ...Object.entries(options.check?.(typed) ?? {}).filter(
        ([, fault]) => fault,
      ),
    ];
    form.setErrors(Object.fromEntries(faults));
    if (isSaving || faults.length > 0 || colleague.conflicts.length > 0) {
      return false;
    }

    const sent = (endpoint.body?.parse(body) ?? {}) as Body;
    const { id, lost } = (attempt.current ??= { id: crypto.randomUUID() });
    setFailure(undefined);
    setSaving(true);
    let reply: Reply<E>;
    try {
      reply = await write(endpoint, request, { id, seen });
    } catch (error) {
      attempt.current = {
        id,
        lost: lost ?? (isOutage(error) ? sent : undefined),
      };
      setFailure(error);
      form.setErrors(Object.fromEntries(atFields(refusalOf(error)?.fields)));
      return false;
    } finally {
      setSaving(false);
    }

    attempt.current = null;
    form.setInitialValues(typed);
    colleague.keepMine();
    if (lost && lacksLaterChanges(reply, lost, sent)) {
      toastProblem(t('form.earlierSaved'));
    } else if (done) {
      toastDone(typeof done === 'string' ? done : done(reply));
    }
    close?.();
    options.onSaved?.(reply, typed);
    return true;
  }

  return {
    ...form,
    labels,
    show,
    submit,
    isSaving,
    failure,
    colleague,
    hasChanges: () =>
      differingFields(form.getInitialValues(), form.getValues()).length > 0,
  };
}
