import { Button } from '@mantine/core';
import { X } from 'lucide-react';
import { api } from '../../../api';
import { useT } from '../../../components/audit/locale';
import { DayRangeFilter } from '../../../components/inputs/DayRangeFilter';
import { SelectFilter } from '../../../components/inputs/SelectFilter';
import { useFilters } from '../../../lib/filters';
import { useLanguage } from '../../../lib/i18n';
import { useAll } from '../../../lib/list';
import { auditFilters, OTHER_ACTORS } from '../filters';

export function AuditFilters(): React.JSX.Element {
  const t = useT();
  const { kinds } = useT.texts[useLanguage()];
  const [{ by, kind, from, to, talentId, shiftId }, setFilters] =
    useFilters(auditFilters);
  const staff = useAll(api.listStaff, {}).data ?? [];

  return (
    <>
      <SelectFilter
        label={t('who')}
        allLabel={t('anyone')}
        options={[
          ...staff.map(({ id, name }) => ({ value: id, label: name })),
          ...OTHER_ACTORS.map(value => ({
            value,
            label: t(`actors.${value}`),
          })),
        ]}
        value={by}
        onChange={value => setFilters({ by: value })}
      />
      <SelectFilter
        label={t('about')}
        allLabel={t('anything')}
        options={Object.entries(kinds).map(([value, label]) => ({
          value,
          label,
        }))}
        value={kind}
        onChange={value => setFilters({ kind: value })}
      />
      <DayRangeFilter
        label={t('when')}
        allLabel={t('anyTime')}
        from={from}
        to={to}
        onChange={setFilters}
      />
      {talentId && (
        <Button
          variant="light"
          rightSection={<X />}
          onClick={() => setFilters({ talentId: null })}
        >
          {t('onePerson')}
        </Button>
      )}
      {shiftId && (
        <Button
          variant="light"
          rightSection={<X />}
          onClick={() => setFilters({ shiftId: null })}
        >
          {t('oneShift')}
        </Button>
      )}
    </>
  );
}
