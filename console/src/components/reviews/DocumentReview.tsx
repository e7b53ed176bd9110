import type { TalentDocument } from '@callmark/contract';
import { Select } from '@mantine/core';
import { useState } from 'react';
import { api } from '../../api';
import { useFormat } from '../../lib/format';
import { useAll } from '../../lib/list';
import { Facts } from '../display/Facts';
import { Notice } from '../feedback/Notice';
import { FileViewer } from '../files/FileViewer';
import { DayInput } from '../inputs/DayInput';
import { FieldRow } from '../layout/FieldRow';
import { useT } from './locale';
import { ReviewButtons } from './ReviewButtons';

interface DocumentReviewProps {
  document: TalentDocument;
  /** Whose it is. */
  name: string;
}

/** A document's file, under what it is said to prove, which the reviewer may correct as they approve it. Showing it is audited. */
export function DocumentReview({
  document,
  name,
}: DocumentReviewProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const [corrected, setCorrected] = useState<Partial<TalentDocument>>({});
  const { qualificationId, expiresOn } = { ...document, ...corrected };
  const { data: qualifications = [] } = useAll(
    api.listQualifications,
    {},
    { dependsOn: ['qualifications'] },
  );
  const type = t(`document.types.${document.type}`);

  return (
    <>
      <Facts
        facts={[
          [t('document.label'), document.label],
          [t('document.type'), type],
          [t('document.sent'), format.dateTime(document.createdAt, 'dated')],
          [t('reason'), document.reviewerNote],
        ]}
      />
      {document.replacesId && <Notice>{t('document.renewal')}</Notice>}
      <FieldRow>
        <Select
          clearable
          label={t('document.proves')}
          placeholder={t('document.provesNothing')}
          clearButtonProps={{ 'aria-label': t('common.clear') }}
          data={qualifications.map(each => ({
            value: each.id,
            label: each.name,
          }))}
          value={qualificationId}
          onChange={id => setCorrected({ ...corrected, qualificationId: id })}
        />
        <DayInput
          clearable
          label={t('document.expires')}
          placeholder={t('document.never')}
          value={expiresOn}
          onChange={day => setCorrected({ ...corrected, expiresOn: day })}
        />
      </FieldRow>
      {expiresOn && expiresOn < format.today() && (
        <Notice tone="warning">{t('document.expired')}</Notice>
      )}
      <FileViewer
        fileKey={document.fileKey}
        name={`${document.label || type}, ${name}`}
        height={380}
      />
      <ReviewButtons
        endpoint={api.reviewDocument}
        record={document}
        name={name}
        corrections={{ qualificationId, expiresOn }}
      />
    </>
  );
}
