import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { fullName } from '../../../lib/format';
import { usePerson } from '../person';
import { useT } from './locale';
import { PersonForm } from './PersonForm';

export function NewPersonDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <RouteDrawer title={t('add')} subtitle={t('addHint')}>
      <PersonForm />
    </RouteDrawer>
  );
}

export function EditPersonDrawer(): React.JSX.Element {
  const t = useT();
  const person = usePerson();
  return (
    <RouteDrawer title={t('edit')} subtitle={fullName(person)}>
      <PersonForm person={person} />
    </RouteDrawer>
  );
}
