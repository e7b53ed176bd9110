import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Prompt } from '../../components/list-items/Prompt';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRecordDrafts } from '../../redux/selectors/outbox';
import { draftKey } from '../../redux/types/outbox';

const SCREENS = { expense: 'ExpenseForm', document: 'DocumentForm' } as const;

/** The way back to each expense or document that was begun and not saved. */
export function UnfinishedDrafts(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return useAppSelector(selectRecordDrafts).map(draft => (
    <Prompt
      key={draftKey(draft)}
      icon={FilePen}
      tone="info"
      title={t(`common.draft.${draft.kind}`)}
      message={t('common.draft.finish')}
      onPress={() => navigate(SCREENS[draft.kind], draft.params)}
    />
  ));
}
