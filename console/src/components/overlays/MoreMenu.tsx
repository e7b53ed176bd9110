import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useT } from '../locale';

interface Choice {
  label: string;
  icon: LucideIcon;
  isShown: boolean;
  danger?: boolean;
  onClick: () => void;
}

/** A page's less usual actions. With none for this role, there is no menu. */
export function MoreMenu({
  choices,
}: {
  choices: Choice[];
}): React.JSX.Element | null {
  const t = useT();
  const shown = choices.filter(({ isShown }) => isShown);
  return shown.length === 0 ? null : (
    <Menu>
      <Menu.Target>
        <ActionIcon variant="default" size={34} aria-label={t('common.more')}>
          <Ellipsis />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {shown.map(({ label, icon: Icon, danger, onClick }) => (
          <Menu.Item
            key={label}
            leftSection={<Icon />}
            data-tone={danger ? 'danger' : undefined}
            onClick={onClick}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
