import Download from 'lucide-react-native/icons/download';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { EndedSession } from '../../redux/types/session';
import type { UnsentItem } from '../../services/unsent/describe-entry';
import { space } from '../../themes/metrics';
import { Headline } from './Headline';

interface ClosedScreenProps {
  ended: EndedSession;
}

/** Tells someone that their account is closed, and lets them keep what was never sent. */
export function ClosedScreen({ ended }: ClosedScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { session, unsentWork } = useServices();
  const [items, setItems] = useState<UnsentItem[]>();
  const [saved, setSaved] = useState(false);
  const load = useAction(() => unsentWork.list(ended).then(setItems));
  const save = useAction(() => unsentWork.save(ended).then(setSaved));
  const count = items?.length ?? 0;

  const loadUnasked = useEffectEvent(load.run);
  useEffect(() => {
    void loadUnasked();
  }, []);

  return (
    <Screen
      header={<View style={{ height: top }} />}
      footer={
        <>
          {saved && <Notice tone="accent" message={t('auth.closed.saved')} />}
          {load.error && (
            <ActionButton label={t('common.tryAgain')} action={load} />
          )}
          {count > 0 && (
            <ActionButton
              icon={Download}
              label={t('profile.download.save')}
              action={save}
            />
          )}
          <Button
            variant={count > 0 ? 'quiet' : 'secondary'}
            label={t('common.done')}
            onPress={session.signOut}
          />
        </>
      }
    >
      <Scroll style={styles.page}>
        <Headline
          icon={UserRoundX}
          tone="warning"
          title={t('auth.closed.title')}
          message={t('auth.closed.message', { agency: ended.agencyName })}
        />
        {items?.length === 0 && (
          <Notice tone="accent" message={t('auth.closed.allSent')} />
        )}
        {count > 0 && (
          <>
            <Notice
              tone="warning"
              title={t('auth.closed.unsent', { count })}
              message={t('auth.closed.keep')}
            />
            <RowGroup>
              {items?.map(({ id, title, savedAt }) => (
                <ListRow key={id} title={title} detail={savedAt} />
              ))}
            </RowGroup>
          </>
        )}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', paddingBottom: space.lg },
});
