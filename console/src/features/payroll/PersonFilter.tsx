import { asFilter, PersonSelect } from '../../components/inputs/RecordSelect';
import { useFilters } from '../../lib/filters';
import { personFilters } from './filters';
import { useT } from './locale';

export function PersonFilter(): React.JSX.Element {
  const t = useT();
  const [filters, setFilters] = useFilters(personFilters);
  return (
    <PersonSelect
      {...asFilter(t('person'), t('anyone'))}
      value={filters.talentId}
      onChange={talentId => setFilters({ talentId })}
    />
  );
}
