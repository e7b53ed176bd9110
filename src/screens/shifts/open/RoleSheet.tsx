import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../../components/feedback/Loading';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import type { Filters } from '../../../redux/types/filters';
import { useRoleCounts } from './useRoleCounts';

interface RoleSheetProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function RoleSheet({
  filters,
  onChange,
  onClose,
}: RoleSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const counts = useRoleCounts(
    useMemo(() => ({ ...filters, role: undefined }), [filters]),
  );
  return (
    <ChoiceSheet<string | undefined>
      title={t('shifts.filters.role')}
      value={filters.role}
      choices={[
        { value: undefined, label: t('shifts.filters.anyRole') },
        ...(counts ?? []).map(({ role, count }) => ({
          value: role,
          label: role,
          detail: t('shifts.filters.shifts', { count }),
        })),
      ]}
      below={!counts && <Loading />}
      onChoose={role => onChange({ ...filters, role })}
      onClose={onClose}
    />
  );
}
