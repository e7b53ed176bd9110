import {
  type ReactNode,
  type SyntheticEvent,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { refusalOf } from '../../api';
import { useProblem } from '../../lib/problems';
import type { ApiForm } from './api-form';
import classes from './Form.module.css';

interface BareFormProps<Values> {
  form: ApiForm<Values>;
  /** Called once it is saved. */
  close?: () => void;
  children: ReactNode;
  /** The buttons, given whatever is wrong that no field shows. */
  footer: (problem: string) => ReactNode;
}

/** The `<form>` itself: it submits, and takes the reader to the first thing that needs them. */
export function BareForm<Values>({
  form,
  close,
  children,
  footer,
}: BareFormProps<Values>): React.JSX.Element {
  const problemOf = useProblem();
  const element = useRef<HTMLFormElement>(null);
  const [refusals, setRefusals] = useState(0);
  const [unplaced, setUnplaced] = useState('');
  const { errors, failure } = form;

  // A drawer sets the focus as it opens, which may be before its form has loaded.
  useEffect(() => {
    element.current
      ?.querySelector<HTMLElement>('[role=dialog] [data-autofocus]')
      ?.focus();
  }, []);

  useLayoutEffect(() => {
    const shown = [
      ...(element.current?.querySelectorAll('.mantine-InputWrapper-error') ??
        []),
    ].map(node => node.textContent);
    setUnplaced(
      [...new Set(Object.values(errors).map(String))]
        .filter(fault => !shown.includes(fault))
        .join(' '),
    );
  }, [errors]);

  useLayoutEffect(() => {
    if (refusals > 0) {
      element.current
        ?.querySelector<HTMLElement>(
          '[aria-invalid=true], [data-error] input, button[data-error], [data-conflict]',
        )
        ?.focus();
    }
  }, [refusals]);

  async function submit(event: SyntheticEvent): Promise<void> {
    event.preventDefault();
    // React passes the event up through a portal, to the form that opened this one's dialog.
    event.stopPropagation();
    if (!(await form.submit(close))) {
      setRefusals(count => count + 1);
    }
  }

  return (
    <form ref={element} className={classes.form} noValidate onSubmit={submit}>
      {children}
      {footer(
        failure && !refusalOf(failure)?.fields ? problemOf(failure) : unplaced,
      )}
    </form>
  );
}
