import { ActionIcon, Title, Tooltip } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { ChevronDown, ChevronUp } from 'lucide-react';
import { createContext, type ReactNode, use, useRef } from 'react';
import { RouteDrawer } from '../../components/overlays/RouteDrawer';
import type { CurrentItem } from './current-item';
import { ItemDecision } from './items/ItemDecision';
import { ItemLinks } from './items/links';
import { useT } from './locale';
import classes from './OpenItem.module.css';
import { useSummary } from './summary';

export const CurrentItemContext = createContext<Partial<CurrentItem>>({});

export function OpenItem(): ReactNode {
  const t = useT();
  const summaryOf = useSummary();
  const { item, isBeside, openPrevious, openNext } = use(CurrentItemContext);
  const pane = useRef<HTMLElement>(null);

  // The button or the row that had the focus has gone with its item.
  useDidUpdate(() => {
    if (document.activeElement === document.body) {
      pane.current?.focus();
    }
  }, [item?.id]);

  if (!item) {
    return null;
  }
  const { title } = summaryOf(item);
  const subtitle = (
    <div className={classes.subtitle}>
      {t(`kinds.${item.kind}`, { count: 1 })}
      <ItemLinks item={item} />
    </div>
  );
  const steps = (
    [
      [t('previous'), 'K', ChevronUp, openPrevious],
      [t('next'), 'J', ChevronDown, openNext],
    ] as const
  ).map(([label, shortcut, Icon, step]) => (
    <Tooltip
      key={shortcut}
      disabled={!isBeside}
      label={`${label} (${shortcut})`}
    >
      <ActionIcon
        bg="none"
        aria-label={label}
        aria-keyshortcuts={shortcut}
        disabled={!step}
        onClick={step}
      >
        <Icon />
      </ActionIcon>
    </Tooltip>
  ));

  return isBeside ? (
    <section
      ref={pane}
      className={classes.pane}
      aria-label={title}
      tabIndex={-1}
    >
      <div className={classes.header}>
        <div aria-live="polite">
          <Title order={2} size="1rem">
            {title}
          </Title>
          {subtitle}
        </div>
        {steps}
      </div>
      <div key={item.id} className={classes.body}>
        <ItemDecision item={item} />
      </div>
    </section>
  ) : (
    <RouteDrawer title={title} actions={steps}>
      {subtitle}
      <ItemDecision key={item.id} item={item} />
    </RouteDrawer>
  );
}
