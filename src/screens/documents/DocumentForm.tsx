import { DOCUMENT_TYPES, LIMITS } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { DraftNotice } from '../../components/feedback/DraftNotice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ChipsField } from '../../components/inputs/ChipsField';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { PhotoField } from '../../components/inputs/PhotoField';
import { TextField } from '../../components/inputs/TextField';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroll } from '../../components/layout/Scroll';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { isCorrectable } from '../../redux/selectors/documents';
import type { ScreenProps } from '../../types/routes';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { QualificationField } from './QualificationField';
import { ReplacingNotice } from './ReplacingNotice';
import { TYPE_ICONS } from './type-icons';
import { type DocumentOrigin, useDocumentForm } from './useDocumentForm';

function purposeOf({
  replaced,
}: DocumentOrigin): 'add' | 'replace' | 'correct' {
  if (!replaced) {
    return 'add';
  }
  return isCorrectable(replaced.document) ? 'correct' : 'replace';
}

interface FieldsProps {
  origin: DocumentOrigin;
  purpose: ReturnType<typeof purposeOf>;
}

function Fields({ origin, purpose }: FieldsProps): React.JSX.Element {
  const { mended, replaced, wanted } = origin;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DocumentForm'>['navigation']>();
  const toast = useToast();
  const today = useToday();
  const { bind, submit, unsaved, draft } = useDocumentForm(origin, () => {
    toast(t('documents.saved'));
    if (navigation.isFocused() && wanted) {
      navigation.goBack();
    } else if (navigation.isFocused()) {
      navigation.popTo('DocumentList');
    }
  });
  const type = bind('type');
  const expiry = bind('expiresOn');
  const label = bind('label');
  const qualification = bind('qualificationId');

  function expiryHint(): string | undefined {
    if (expiry.value) {
      return expiry.value < today ? t('documents.alreadyExpired') : undefined;
    }
    return replaced?.document.expiresOn ? t('documents.newExpiry') : undefined;
  }

  return (
    <ScreenBody
      footer={
        <ActionButton
          label={t(purpose === 'correct' ? 'common.save' : 'documents.upload')}
          action={submit}
        />
      }
    >
      <Scroll>
        <DraftNotice {...draft} />
        <RefusalNotice entry={mended?.entry} />
        {replaced && purpose === 'replace' && (
          <ReplacingNotice view={replaced} />
        )}
        <QualificationField
          {...qualification}
          onChange={(chosen, before) => {
            qualification.onChange(chosen?.id ?? null);
            // A name that was only filled in follows the qualification.
            if (!label.value || label.value === before?.name) {
              label.onChange(chosen?.name ?? '');
            }
          }}
        />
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
          stored={origin.source}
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
          hint={expiryHint()}
          onClear={() => expiry.onChange(null)}
        />
        <TextField
          {...label}
          optional
          icon={Tag}
          label={t('documents.fields.label')}
          enterKeyHint="done"
          placeholder={t(`documents.examples.${type.value ?? 'other'}`)}
        />
      </Scroll>
      <DiscardGuard unsaved={unsaved} discardDraft={draft.discard} />
    </ScreenBody>
  );
}

export function DocumentForm(origin: DocumentOrigin): React.JSX.Element {
  const { t } = useTranslation();
  const [purpose] = useState(purposeOf(origin));
  return (
    <ScreenFrame header={<ScreenHeader title={t(`documents.${purpose}`)} />}>
      <Fields origin={origin} purpose={purpose} />
    </ScreenFrame>
  );
}
