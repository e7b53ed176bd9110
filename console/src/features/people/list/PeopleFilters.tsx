import { TALENT_STATUSES } from '@callmark/contract';
import { SearchInput } from '../../../components/inputs/SearchInput';
import { SelectFilter } from '../../../components/inputs/SelectFilter';
import { useT as usePeopleT } from '../../../components/people/locale';
import { useFilters } from '../../../lib/filters';
import { useCan } from '../../../lib/session';
import { useQualificationOptions, useRoleNames } from '../choices';
import { CONCERNS, peopleFilters } from '../filters';
import { useT } from './locale';

/** `rolesShown` are those of the listed people, which no shift may have had yet. */
export function PeopleFilters({
  rolesShown,
}: {
  rolesShown: string[];
}): React.JSX.Element {
  const t = useT();
  const peopleT = usePeopleT();
  const seesDocuments = useCan()('documents');
  const [filters, setFilters] = useFilters(peopleFilters);
  const roles = useRoleNames(rolesShown.concat(filters.role ?? []));
  const qualifications = useQualificationOptions();
  return (
    <>
      <SearchInput
        label={t('search')}
        value={filters.search}
        onChange={search => setFilters({ search })}
      />
      <SelectFilter
        label={t('common.status')}
        allLabel={t('anyStatus')}
        options={TALENT_STATUSES.map(value => ({
          value,
          label: peopleT(`statuses.${value}`),
        }))}
        value={filters.status}
        onChange={status => setFilters({ status })}
      />
      {roles.length > 0 && (
        <SelectFilter
          label={t('role')}
          allLabel={t('anyRole')}
          options={roles.map(value => ({ value, label: value }))}
          value={filters.role}
          onChange={role => setFilters({ role })}
        />
      )}
      {seesDocuments && qualifications.length > 0 && (
        <SelectFilter
          label={t('qualification')}
          allLabel={t('anyQualification')}
          options={qualifications}
          value={filters.qualificationId}
          onChange={qualificationId => setFilters({ qualificationId })}
        />
      )}
      <SelectFilter
        label={t('concern')}
        allLabel={t('concern')}
        options={CONCERNS.filter(
          each => seesDocuments || each !== 'expiring',
        ).map(value => ({
          value,
          label: t(`concerns.${value}`),
        }))}
        value={filters.concern}
        onChange={concern => setFilters({ concern })}
      />
    </>
  );
}
