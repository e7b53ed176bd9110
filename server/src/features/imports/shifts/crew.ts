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
import type { ShiftValues } from './readers';

/** What a rota writes for a spot that nobody has yet. */
const NOBODY =
  /^(tb[acd]|open( ?shifts?)?|un(assigned|allocated|filled)|vacant|empty|\?+|libre|vacante|pendiente|sin asignar|por (confirmar|cubrir))$/;
const AND = / (?:&|\+|and|y) /i;

/** A row's person, with the last name if that has a column of its own and adds anything. */
export function personCell({
  person,
  lastName,
}: ShiftValues): string | undefined {
  if (!person || !lastName) {
    return person ?? lastName;
  }
  const isWhole =
    /[@,\d]/.test(person) || folded(person).endsWith(` ${folded(lastName)}`);
  return isWhole ? person : `${person} ${lastName}`;
}

function peopleCalled(directory: Directory, text: string): Person[] {
  const { byEmail, byPayrollRef, byName } = directory;
  const person = text.includes('@')
    ? byEmail.get(asciiSpelling(emailIn(text).toLowerCase()))
    : (byPayrollRef.get(text.toLowerCase()) ?? onlyWithNumber(directory, text));
  if (person) {
    return [person];
  }
  const namesakes =
    byName.get(folded(text)) ??
    byName.get(folded(nameOf(splitName(text)))) ??
    [];
  const current = namesakes.filter(({ status }) => status !== 'deactivated');
  return current.length > 0 ? current : namesakes;
}

function namesErased({ wasErased }: Directory, text: string): boolean {
  return text.includes('@')
    ? wasErased('email', emailIn(text))
    : wasErased('payrollRef', text) ||
        wasErased('name', text) ||
        wasErased('name', nameOf(splitName(text)));
}

/** The people whom a cell names, each by email, payroll reference or whole name. */
export function peopleIn(
  directory: Directory,
  cell: string,
): (Person | 'erased')[] {
  const isOneName =
    !cell.includes('@') &&
    (peopleCalled(directory, cell).length > 0 || namesErased(directory, cell));
  return (isOneName ? [cell] : listOf(cell).flatMap(item => item.split(AND)))
    .filter(person => !NOBODY.test(folded(person)))
    .map(person => {
      const [found, namesake] = peopleCalled(directory, person);
      if (!found && namesErased(directory, person)) {
        return 'erased';
      }
      if (!found || namesake) {
        throw new CellFault(found ? 'ambiguous_person' : 'unknown_person', {
          person,
        });
      }
      return found;
    });
}
