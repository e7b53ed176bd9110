import { ActionIcon, VisuallyHidden } from '@mantine/core';
import { X } from 'lucide-react';
import type { KeyboardEvent, ReactNode } from 'react';
import { useT } from '../locale';
import classes from './BulkBar.module.css';

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowLeft: -1 };

interface BulkBarProps {
  count: number;
  onClear: () => void;
  children: ReactNode;
}

/** Floats over the page while anything is selected. Arrows move along it, and Escape clears the selection. */
export function BulkBar({
  count,
  onClear,
  children,
}: BulkBarProps): React.JSX.Element {
  const t = useT();
  const selected = count > 0 && t('bulk.selected', { count });

  function press({ key, target, currentTarget }: KeyboardEvent): void {
    const buttons = [
      ...currentTarget.querySelectorAll<HTMLElement>(
        'button:enabled:not([role=menuitem])',
      ),
    ];
    const index = buttons.indexOf(target as HTMLElement);
    const step = STEPS[key];
    if (index >= 0 && step) {
      buttons.at((index + step) % buttons.length)?.focus();
    } else if (index >= 0 && key === 'Escape') {
      onClear();
    }
  }

  return (
    <>
      <VisuallyHidden aria-live="polite">{selected}</VisuallyHidden>
      {selected && (
        <div
          className={classes.bar}
          role="toolbar"
          aria-label={t('bulk.label')}
          data-screen-only
          onKeyDown={press}
        >
          <ActionIcon aria-label={t('bulk.clear')} onClick={onClear}>
            <X />
          </ActionIcon>
          <span className={classes.count}>{selected}</span>
          {children}
        </div>
      )}
    </>
  );
}
