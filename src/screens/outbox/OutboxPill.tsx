import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusPill } from '../../components/badges/StatusPill';
import { Tappable } from '../../components/buttons/Tappable';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectOutbox,
  selectOutboxStatus,
  selectUnsentCount,
} from '../../redux/selectors/outbox';
import type { RootState } from '../../redux/store/store';
import { space, TARGET } from '../../themes/metrics';

function selectStuckCount(state: RootState): number {
  return selectOutbox(state)
    .map(({ id }) => selectOutboxStatus(state, id))
    .filter(status => status === 'failed' || status === 'refused').length;
}

export function OutboxPill(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsent = useAppSelector(selectUnsentCount);
  const stuck = useAppSelector(selectStuckCount);
  return unsent > 0 ? (
    <Tappable
      style={styles.target}
      onPress={() => navigation.navigate('Outbox')}
    >
      {stuck > 0 ? (
        <StatusPill
          tone="danger"
          icon={CircleAlert}
          label={t('outbox.pill.stuck', { count: stuck })}
        />
      ) : (
        <StatusPill
          tone="warning"
          icon={CloudUpload}
          label={t('outbox.pill.waiting', { unsent })}
        />
      )}
    </Tappable>
  ) : null;
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
});
