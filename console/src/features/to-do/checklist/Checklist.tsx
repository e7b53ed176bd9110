import { Button, Group, Progress, Text, VisuallyHidden } from '@mantine/core';
import { linkOptions } from '@tanstack/react-router';
import { Check } from 'lucide-react';
import { LinkButton } from '../../../components/display/links';
import { useT } from './locale';
import classes from './Checklist.module.css';
import type { ChecklistState } from './steps';

const params = { id: 'new' };

const LINKS = {
  payRules: linkOptions({ to: '/settings/pay-rules/$id', params }),
  people: linkOptions({ to: '/people/new' }),
  venues: linkOptions({ to: '/settings/venues/$id', params }),
  shifts: linkOptions({ to: '/events/new' }),
};

export function Checklist({ steps, hide }: ChecklistState): React.JSX.Element {
  const t = useT();
  const done = steps.filter(({ isDone }) => isDone).length;
  const next = steps.find(({ isDone }) => !isDone)?.name;
  const progress = t('progress', { done, total: steps.length });

  return (
    <>
      <Group gap="sm">
        <Progress
          flex={1}
          radius="xl"
          bg="var(--line)"
          aria-label={progress}
          value={(100 * done) / steps.length}
        />
        <Text size="sm" c="dimmed">
          {progress}
        </Text>
      </Group>
      <ol className={classes.steps}>
        {steps.map(({ name, isDone }, index) => (
          <li key={name} data-done={isDone || undefined}>
            <span className={classes.mark} aria-hidden>
              {isDone ? <Check /> : index + 1}
            </span>
            <div className={classes.words}>
              <strong>{t(`${name}.title`)}</strong>
              {isDone ? (
                <VisuallyHidden>{t('common.done')}</VisuallyHidden>
              ) : (
                t(`${name}.detail`)
              )}
            </div>
            {!isDone && (
              <div className={classes.actions}>
                {name === 'people' && (
                  <LinkButton to="/import/people" variant="default">
                    {t('people.import')}
                  </LinkButton>
                )}
                <LinkButton
                  {...LINKS[name]}
                  variant={name === next ? 'filled' : 'default'}
                >
                  {t(`${name}.action`)}
                </LinkButton>
              </div>
            )}
          </li>
        ))}
      </ol>
      <Button variant="subtle" color="muted" me="auto" onClick={hide}>
        {t('hide')}
      </Button>
    </>
  );
}
