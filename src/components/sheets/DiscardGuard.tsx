import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { DiscardSheet } from './DiscardSheet';

interface DiscardGuardProps {
  unsaved: boolean;
  /** For a form that keeps a draft, which the person may also leave for later. */
  discardDraft?: () => Promise<void>;
}

/** Asks before the back button, the swipe or Android's back loses what was typed. */
export function DiscardGuard({
  unsaved,
  discardDraft,
}: DiscardGuardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <DiscardSheet
        onConfirm={() => {
          navigation.dispatch(leaving);
          return discardDraft?.();
        }}
        onClose={() => setLeaving(null)}
      >
        {discardDraft && (
          <Button
            variant="tinted"
            label={t('common.draft.keep')}
            onPress={() => {
              navigation.dispatch(leaving);
              setLeaving(null);
            }}
          />
        )}
      </DiscardSheet>
    )
  );
}
