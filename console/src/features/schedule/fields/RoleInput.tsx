import type { UsualRole } from '@callmark/contract';
import { Autocomplete, type AutocompleteProps } from '@mantine/core';
import { useUsualRoles } from '../overview';

interface RoleInputProps extends AutocompleteProps {
  /** A role that the agency has used was picked from the list. */
  onUsual: (role: UsualRole) => void;
}

export function RoleInput({
  onUsual,
  ...props
}: RoleInputProps): React.JSX.Element {
  const roles = useUsualRoles();
  return (
    <Autocomplete
      limit={30}
      openOnFocus={false}
      data={roles.map(({ role }) => role)}
      onOptionSubmit={chosen =>
        roles.filter(({ role }) => role === chosen).forEach(onUsual)
      }
      {...props}
    />
  );
}
