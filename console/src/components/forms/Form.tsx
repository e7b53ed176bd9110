import { Button, Text } from '@mantine/core';
import { type ReactNode, use } from 'react';
import { refusalOf } from '../../api';
import { Notice } from '../feedback/Notice';
import { useT } from '../locale';
import { LayerContext } from '../overlays/layer';
import { LayerFooter } from '../overlays/LayerFooter';
import type { ApiForm } from './api-form';
import { BareForm } from './BareForm';
import { ColleagueNotice } from './ColleagueNotice';
import classes from './Form.module.css';
import { useLeaveGuard } from './leave-guard';

interface FormProps<Values> {
  form: ApiForm<Values>;
  /** "Save" by default. */
  submitLabel?: string;
  /** "Cancel" by default, which will not do on a form that cancels something. */
  cancelLabel?: string;
  /** Submitting cannot be undone. */
  danger?: boolean;
  /** Keeps its drawer or dialog open once it is saved. */
  stayOpen?: boolean;
  /** Above the buttons, and so always in view: what saving will do. */
  notice?: ReactNode;
  /** At the start of the footer: Delete, say. */
  otherActions?: ReactNode;
  children: ReactNode;
}

/** Fields, with their buttons, any failure, a colleague's changes, and a question before unsaved work is left. */
export function Form<Values>({
  form,
  submitLabel,
  cancelLabel,
  danger,
  stayOpen,
  notice,
  otherActions,
  children,
}: FormProps<Values>): React.JSX.Element {
  const t = useT();
  const layer = use(LayerContext);
  useLeaveGuard(form.hasChanges);

  function footer(problem: string): ReactNode {
    // By the time this is read, the reader has signed in again.
    const isPast = refusalOf(form.failure)?.code === 'unauthenticated';
    const contents = (
      <>
        <div className={classes.notices}>
          <ColleagueNotice form={form} />
          {problem && form.colleague.conflicts.length === 0 && (
            <Notice tone="danger" role="alert" title={t('form.notSaved')}>
              {isPast ? t('form.kept') : problem}
            </Notice>
          )}
          {notice}
        </div>
        <div className={classes.other}>
          {otherActions ??
            (!layer && form.hasChanges() && (
              <Text size="sm" c="dimmed">
                {t('form.unsaved')}
              </Text>
            ))}
        </div>
        {layer && (
          <Button
            variant="default"
            visibleFrom={otherActions ? 'sm' : undefined}
            onClick={layer.close}
          >
            {cancelLabel ?? t('common.cancel')}
          </Button>
        )}
        <Button
          type="submit"
          color={danger ? 'danger' : 'accent'}
          loading={form.isSaving}
        >
          {submitLabel ?? t('common.save')}
        </Button>
      </>
    );
    return layer ? (
      <LayerFooter>{contents}</LayerFooter>
    ) : (
      <div
        className={classes.footer}
        data-unsaved={form.hasChanges() || undefined}
      >
        {contents}
      </div>
    );
  }

  return (
    <BareForm
      form={form}
      close={stayOpen ? undefined : layer?.close}
      footer={footer}
    >
      {children}
    </BareForm>
  );
}
