import { asciiSpelling } from '../../accounts/accounts';
import { emailIn, splitName } from '../cells/names';
import { folded, listOf } from '../cells/text';
import {
  type Directory,
  nameOf,
  onlyWithNumber,
  type Person,
} from '../directory';
import { CellFault } from '../faults';

/** What a rota writes for a spot that nobody has yet. */
const NOBODY =
  /^(tb[acd]|open( shifts?)?|unassigned|vacant|unfilled|\?+|libre|vacante|sin asignar|por confirmar)$/;

function peopleCalled(directory: Directory, text: string): Person[] {
  const { byEmail, byPayrollRef, byName } = directory;
  const person = text.includes('@')
    ? byEmail.get(asciiSpelling(emailIn(text).toLowerCase()))
    : (byPayrollRef.get(text.toLowerCase()) ?? onlyWithNumber(directory, text));
  if (person) {
    return [person];
  }
  const namesakes = byName.get(folded(nameOf(splitName(text)))) ?? [];
  const current = namesakes.filter(({ status }) => status !== 'deactivated');
  return current.length > 0 ? current : namesakes;
}

/** The people whom a cell names, each by email, payroll reference or whole name. */
export function peopleIn(directory: Directory, cell: string): Person[] {
  const isOneName =
    !cell.includes('@') && peopleCalled(directory, cell).length > 0;
  return (isOneName ? [cell] : listOf(cell))
    .filter(person => !NOBODY.test(folded(person)))
    .map(person => {
      const [found, namesake] = peopleCalled(directory, person);
      if (!found || namesake) {
        throw new CellFault(found ? 'ambiguous_person' : 'unknown_person', {
          person,
        });
      }
      return found;
    });
}
