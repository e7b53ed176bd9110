import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { Palette } from '../../themes/palettes';
import { IconButton } from './IconButton';

interface RefreshButtonProps {
  fill?: keyof Palette;
}

/** Pull to refresh, for those who cannot pull. */
export function RefreshButton({ fill }: RefreshButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { sync } = useServices();
  const refresh = useAction(() => sync.refresh());
  return (
    <IconButton
      icon={RefreshCw}
      label={t('common.refresh')}
      fill={fill}
      busy={refresh.busy}
      onPress={refresh.run}
    />
  );
}
