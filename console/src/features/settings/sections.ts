import type { Endpoint } from '@callmark/contract';
import {
  BadgeCheck,
  Building2,
  ClipboardList,
  History,
  KeyRound,
  type LucideIcon,
  MapPin,
  Scale,
  ShieldCheck,
  UserRound,
} from 'lucide-react';
import { api } from '../../api';
import { useCan } from '../../lib/session';
import { useT } from './locale';

/** Each is for the roles that may make its call. */
const SECTIONS = [
  {
    name: 'agency',
    group: 'agency',
    to: '/settings/agency',
    icon: Building2,
    needs: api.editAgency,
  },
  {
    name: 'payRules',
    group: 'agency',
    to: '/settings/pay-rules',
    icon: Scale,
    needs: api.listPayRules,
  },
  {
    name: 'venues',
    group: 'work',
    to: '/settings/venues',
    icon: MapPin,
    needs: api.editVenue,
  },
  {
    name: 'qualifications',
    group: 'work',
    to: '/settings/qualifications',
    icon: BadgeCheck,
    needs: api.editQualification,
  },
  {
    name: 'forms',
    group: 'work',
    to: '/settings/forms',
    icon: ClipboardList,
    needs: api.editForm,
  },
  {
    name: 'staff',
    group: 'access',
    to: '/settings/staff',
    icon: ShieldCheck,
    needs: api.listStaff,
  },
  {
    name: 'apiKey',
    group: 'access',
    to: '/settings/api-key',
    icon: KeyRound,
    needs: api.getApiKey,
  },
  {
    name: 'audit',
    group: 'access',
    to: '/settings/audit',
    icon: History,
    needs: api.listAudit,
  },
  {
    name: 'account',
    group: 'you',
    to: '/settings/account',
    icon: UserRound,
    needs: api.getAgency,
  },
] as const satisfies {
  name: string;
  group: string;
  to: string;
  icon: LucideIcon;
  needs: Endpoint;
}[];

export function useSections(): ((typeof SECTIONS)[number] & {
  label: string;
})[] {
  const t = useT();
  const can = useCan();
  return SECTIONS.filter(({ needs }) => can(needs)).map(section => ({
    ...section,
    label: t(`sections.${section.name}`),
  }));
}
