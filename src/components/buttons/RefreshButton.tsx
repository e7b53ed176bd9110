import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { IconButton } from './IconButton';

/** Refreshes with a tap, for people who cannot use the pull gesture. */
export function RefreshButton(): React.JSX.Element {
  const { t } = useTranslation();
  const { sync } = useServices();
  const refresh = useAction(() => sync.refresh());
  return (
    <IconButton
      icon={RefreshCw}
      label={t('common.refresh')}
      busy={refresh.busy}
      onPress={refresh.run}
    />
  );
}
