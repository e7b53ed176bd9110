import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../../components/feedback/Loading';
import { ChoiceList } from '../../../components/sheets/ChoiceList';
import { Sheet } from '../../../components/sheets/Sheet';
import type { Filters } from '../../../redux/types/filters';
import { useRoleCounts } from './useRoleCounts';

interface RoleSheetProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

function Roles({
  filters,
  onChange,
  onClose,
}: RoleSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const counts = useRoleCounts(
    useMemo(() => ({ ...filters, role: undefined }), [filters]),
  );
  return (
    <>
      <ChoiceList<string | undefined>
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
        onChoose={role => onChange({ ...filters, role })}
        onClose={onClose}
      />
      {!counts && <Loading />}
    </>
  );
}

export function RoleSheet(props: RoleSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet title={t('shifts.filters.role')} onClose={props.onClose}>
      <Roles {...props} />
    </Sheet>
  );
}
