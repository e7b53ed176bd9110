import type { FormField } from '@callmark/contract';
import { Camera, ChevronLeft, Circle } from 'lucide-react';
import classes from './FormPreview.module.css';
import { useT } from './locale';

interface FormPreviewProps {
  name: string;
  fields: FormField[];
}

/** A picture of the form on a phone. Nothing in it can be filled in. */
export function FormPreview({
  name,
  fields,
}: FormPreviewProps): React.JSX.Element {
  const t = useT();
  return (
    <figure className={classes.figure}>
      <div className={classes.phone}>
        <div className={classes.title}>
          <ChevronLeft size={20} />
          <span>{name.trim() || t('preview.unnamed')}</span>
        </div>
        <div className={classes.questions} tabIndex={0}>
          {fields.map((field, index) => (
            <div key={field.key} className={classes.question}>
              <div className={classes.label}>
                <b>
                  {field.label.trim() || t('question', { number: index + 1 })}
                </b>
                {!field.required && <small>{t('common.optional')}</small>}
              </div>
              <Answer field={field} />
            </div>
          ))}
        </div>
        <div className={classes.submit}>{t('preview.submit')}</div>
      </div>
      <figcaption>{t('preview.title')}</figcaption>
    </figure>
  );
}

function Answer({ field }: { field: FormField }): React.ReactNode {
  const t = useT();
  switch (field.type) {
    case 'boolean':
      return (
        <div className={classes.pair}>
          <span>{t('common.yes')}</span>
          <span>{t('common.no')}</span>
        </div>
      );
    case 'choice':
      return field.options.map(option => (
        <div key={option} className={classes.field}>
          <Circle />
          {option}
        </div>
      ));
    case 'photo':
      return (
        <div className={classes.photo}>
          <Camera size={20} />
          {t('preview.photo')}
        </div>
      );
    default:
      return <div className={classes.field} />;
  }
}
