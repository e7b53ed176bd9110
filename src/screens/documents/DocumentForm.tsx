import { DOCUMENT_TYPES, LIMITS } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ChipsField } from '../../components/inputs/ChipsField';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { PhotoField } from '../../components/inputs/PhotoField';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/routes';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { ReplacingNotice } from './ReplacingNotice';
import { TYPE_ICONS } from './type-icons';
import { type DocumentOrigin, useDocumentForm } from './useDocumentForm';

export function DocumentForm(origin: DocumentOrigin): React.JSX.Element {
  const { mended, replaced } = origin;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DocumentForm'>['navigation']>();
  const toast = useToast();
  const today = useToday();
  const { bind, submit, unsaved } = useDocumentForm(origin, () => {
    toast(t('documents.saved'));
    if (navigation.isFocused()) {
      navigation.popTo('DocumentList');
    }
  });
  const type = bind('type');
  const expiry = bind('expiresOn');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(replaced ? 'documents.replace' : 'documents.add')}
        />
      }
      footer={<ActionButton label={t('documents.upload')} action={submit} />}
    >
      <Scroll>
        <RefusalNotice entry={mended?.entry} />
        {replaced && <ReplacingNotice view={replaced} />}
        <ChipsField
          {...type}
          paired
          label={t('documents.fields.type')}
          choices={DOCUMENT_TYPES.map(value => ({
            value,
            label: t(`documents.types.${value}`),
            icon: TYPE_ICONS[value],
          }))}
        />
        <PhotoField
          {...bind('file')}
          orPdf
          label={t('documents.fields.file')}
          hint={t('documents.fileHint', {
            megabytes: LIMITS.fileBytes / 2 ** 20,
          })}
        />
        <DateTimeField
          {...expiry}
          optional
          mode="date"
          label={t('documents.fields.expiresOn')}
          placeholder={t('documents.expiry.never')}
          max={`${LIMITS.latestYear}-12-31`}
          hint={
            expiry.value && expiry.value < today
              ? t('documents.alreadyExpired')
              : undefined
          }
          onClear={() => expiry.onChange(null)}
        />
        <TextField
          {...bind('label')}
          optional
          icon={Tag}
          label={t('documents.fields.label')}
          enterKeyHint="done"
          placeholder={t(`documents.examples.${type.value ?? 'other'}`)}
        />
      </Scroll>
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}
