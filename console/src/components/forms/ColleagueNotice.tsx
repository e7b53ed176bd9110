import { Button, Group, Stack } from '@mantine/core';
import { Facts } from '../display/Facts';
import { Notice } from '../feedback/Notice';
import { useT } from '../locale';
import type { ApiForm } from './api-form';
import type { FieldOf } from './merge';

/** What somebody else saved while this form was being filled in. */
export function ColleagueNotice<Values>({
  form,
}: {
  form: ApiForm<Values>;
}): React.JSX.Element | null {
  const t = useT();
  const { adopted, conflicts, theirs, keepMine, takeTheirs } = form.colleague;
  const hasConflict = conflicts.length > 0;
  const fields = hasConflict ? conflicts : adopted;
  if (fields.length === 0) {
    return null;
  }

  function word(field: FieldOf<Values>): string {
    const value = theirs[field];
    const shown = form.show?.[field]?.(value) ?? value ?? '';
    switch (typeof shown) {
      case 'boolean':
        return t(shown ? 'common.yes' : 'common.no');
      case 'object':
        return t('form.different');
      default:
        return String(shown) || t('form.empty');
    }
  }

  return (
    <Notice
      tone={hasConflict ? 'warning' : 'info'}
      role="alert"
      title={t('form.changed')}
    >
      <Stack gap="xs">
        {t(hasConflict ? 'form.conflict' : 'form.merged')}
        <Facts
          facts={fields.map(field => [
            form.labels?.[field] ?? field,
            word(field),
          ])}
        />
        {hasConflict && (
          <Group gap="xs">
            <Button
              size="xs"
              variant="default"
              data-conflict
              onClick={takeTheirs}
            >
              {t('form.useTheirs')}
            </Button>
            <Button size="xs" variant="default" onClick={keepMine}>
              {t('form.keepMine')}
            </Button>
          </Group>
        )}
      </Stack>
    </Notice>
  );
}
