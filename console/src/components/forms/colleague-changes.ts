import type { UseFormReturnType } from '@mantine/form';
import { useLayoutEffect, useRef, useState } from 'react';
import { compareEdits, differingFields, type Merge, pickFields } from './merge';

export interface ColleagueChanges<Values> extends Merge<Values> {
  /** The record's values as they are stored now. */
  theirs: Values;
  keepMine: () => void;
  takeTheirs: () => void;
}

const NONE = { adopted: [], conflicts: [] };

/**
 * Keeps a form abreast of its record. When `seen` moves on, fields that the reader has left
 * alone take the new values, and those that both have changed are held as conflicts.
 */
export function useColleagueChanges<Values extends object>(
  form: UseFormReturnType<Values>,
  theirs: Values,
  seen: string | undefined,
  isSaving: boolean,
): ColleagueChanges<Values> {
  const [merge, setMerge] = useState<Merge<Values>>(NONE);
  const merged = useRef(seen);

  useLayoutEffect(() => {
    // While saving, the new version is most likely the reader's own.
    if (isSaving || merged.current === seen) {
      return;
    }
    merged.current = seen;
    const [base, mine] = [form.getInitialValues(), form.getValues()];
    const { adopted, conflicts } = compareEdits(base, mine, theirs);
    form.setInitialValues(theirs);
    if (adopted.length > 0) {
      form.setValues({ ...mine, ...pickFields(theirs, adopted) });
    }
    if (differingFields(base, mine).length > 0) {
      setMerge(earlier => ({
        adopted: [...new Set([...earlier.adopted, ...adopted])],
        conflicts: [...new Set([...earlier.conflicts, ...conflicts])],
      }));
    }
  }, [form, theirs, seen, isSaving]);

  return {
    ...merge,
    theirs,
    keepMine: () => setMerge(NONE),
    takeTheirs() {
      form.setValues({
        ...form.getValues(),
        ...pickFields(theirs, merge.conflicts),
      });
      setMerge(NONE);
    },
  };
}
