import type { AgencyPermission } from '@callmark/contract';
import {
  CalendarDays,
  Clock,
  Inbox,
  type LucideIcon,
  Radio,
  Settings,
  Users,
  Wallet,
} from 'lucide-react';
import { useCommonT } from './i18n';
import { useCan } from './session';

const PAGES = [
  { name: 'toDo', to: '/to-do', icon: Inbox, permission: 'people.read' },
  {
    name: 'schedule',
    to: '/schedule',
    icon: CalendarDays,
    permission: 'roster.read',
  },
  { name: 'live', to: '/live', icon: Radio, permission: 'roster.read' },
  { name: 'people', to: '/people', icon: Users, permission: 'people.read' },
  {
    name: 'timesheets',
    to: '/timesheets',
    icon: Clock,
    permission: 'timesheets',
  },
  { name: 'payroll', to: '/payroll', icon: Wallet, permission: 'payments' },
  {
    name: 'settings',
    to: '/settings',
    icon: Settings,
    permission: 'agency.read',
  },
] as const satisfies {
  name: string;
  to: string;
  icon: LucideIcon;
  permission: AgencyPermission;
}[];

/** The pages that this role may open, in the navigation's order. */
export function usePages(): ((typeof PAGES)[number] & { label: string })[] {
  const can = useCan();
  const t = useCommonT();
  return PAGES.filter(page => can(page.permission)).map(page => ({
    ...page,
    label: t(`common.pages.${page.name}`),
  }));
}
