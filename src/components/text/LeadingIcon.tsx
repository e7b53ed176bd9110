import type { ComponentProps } from 'react';
import { useIsCramped } from '../../hooks/useIsCramped';
import { Icon } from './Icon';

/** The icon before a row's words, which gives way where it would break them. */
export function LeadingIcon(
  icon: ComponentProps<typeof Icon>,
): React.JSX.Element | null {
  return useIsCramped() ? null : <Icon {...icon} />;
}
