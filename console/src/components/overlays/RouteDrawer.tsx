import { ActionIcon, Drawer, Group } from '@mantine/core';
import { useNavigate, useParentMatches } from '@tanstack/react-router';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useT } from '../locale';
import { LayerContext, useLayer } from './layer';
import classes from './overlay.module.css';

const WIDTHS = { regular: 520, wide: 720, widest: 1040 };

interface RouteDrawerProps {
  title: string;
  subtitle?: ReactNode;
  /** Beside the close button: a status pill or a menu. */
  actions?: ReactNode;
  size?: keyof typeof WIDTHS;
  children: ReactNode;
}

/**
 * The component of a child route, shown over the page that holds its `<Outlet />`. Closing it
 * leads back to that page with its filters. A `Form` in it asks first if anything is unsaved.
 */
export function RouteDrawer({
  title,
  subtitle,
  actions,
  size = 'regular',
  children,
}: RouteDrawerProps): React.JSX.Element {
  const t = useT();
  const isTopmost = useLayer();
  const navigate = useNavigate();
  const parent = useParentMatches({
    select: matches => matches.at(-1)?.pathname,
  });
  const close = (): Promise<void> =>
    navigate({ to: parent, search: true, resetScroll: false });

  return (
    <Drawer.Root
      opened
      position="right"
      size={WIDTHS[size]}
      returnFocus={false}
      lockScroll={false}
      classNames={{
        content: classes.drawer,
        overlay: classes.scrim,
        title: classes.title,
      }}
      onClose={() => isTopmost() && close()}
    >
      <Drawer.Overlay data-faint />
      <Drawer.Content>
        <div className={classes.header}>
          <div className={classes.heading}>
            <Drawer.Title>{title}</Drawer.Title>
            {subtitle && <div className={classes.subtitle}>{subtitle}</div>}
          </div>
          <Group gap="xs" mih={32}>
            {actions}
          </Group>
          <ActionIcon aria-label={t('common.close')} onClick={close}>
            <X />
          </ActionIcon>
        </div>
        <div className={classes.body} tabIndex={0}>
          <LayerContext value={{ close }}>{children}</LayerContext>
        </div>
      </Drawer.Content>
    </Drawer.Root>
  );
}
