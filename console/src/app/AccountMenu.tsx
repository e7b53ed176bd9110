import {
  Menu,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { ChevronsUpDown, LogOut, Moon, Sun, UserRound } from 'lucide-react';
import { PersonCell } from '../components/display/PersonCell';
import { useSignOut } from '../features/sign-in/sign-out';
import { useSession } from '../lib/session';
import classes from './Frame.module.css';
import { useT } from './locale';

export function AccountMenu(): React.JSX.Element {
  const t = useT();
  const { staff } = useSession();
  const navigate = useNavigate();
  const signOut = useSignOut();
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  return (
    <Menu position="top-start" width={208}>
      <Menu.Target>
        <button
          type="button"
          className={classes.account}
          aria-label={t('accountOf', { name: staff.name })}
        >
          <PersonCell
            name={staff.name}
            detail={t(`common.roles.${staff.role}`)}
          />
          <ChevronsUpDown size={14} />
        </button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<UserRound />}
          onClick={() => navigate({ to: '/settings/account' })}
        >
          {t('account')}
        </Menu.Item>
        <Menu.Item
          leftSection={isDark ? <Sun /> : <Moon />}
          onClick={toggleColorScheme}
        >
          {t(isDark ? 'light' : 'dark')}
        </Menu.Item>
        <Menu.Divider />
        <Menu.Item leftSection={<LogOut />} onClick={signOut}>
          {t('signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
