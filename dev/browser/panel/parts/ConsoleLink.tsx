import type { StaffRole } from '@callmark/contract';
import { PREVIEW_PATHS } from '../../addresses';

interface ConsoleLinkProps {
  as: StaffRole;
  /** Such as `live`. Without it, the role's first page. */
  page?: string;
  children: string;
}

/** Opens the console in a new tab, signed in with one of the sample's staff logins. */
export function ConsoleLink({
  as,
  page = '',
  children,
}: ConsoleLinkProps): React.JSX.Element {
  return (
    <a
      className="action"
      href={`${PREVIEW_PATHS.console}/${as}/${page}`}
      target="_blank"
    >
      {children}
    </a>
  );
}
