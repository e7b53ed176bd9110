import type { FormField } from '@callmark/contract';
import {
  Camera,
  CircleDot,
  Hash,
  type LucideIcon,
  ToggleLeft,
  Type,
} from 'lucide-react';

/** A form's field as it is typed, with its options one a line. */
export type Question = Omit<FormField, 'options'> & { options: string };

export interface FormValues {
  name: string;
  fields: Question[];
}

export const ICON_BY_TYPE: Record<Question['type'], LucideIcon> = {
  text: Type,
  number: Hash,
  boolean: ToggleLeft,
  choice: CircleDot,
  photo: Camera,
};
export const QUESTION_TYPES = Object.keys(ICON_BY_TYPE) as Question['type'][];

/** Its key never changes, so a phone's draft still fits after the question is reworded or moved. */
export function newQuestion(type: Question['type']): Question {
  return {
    key: `q-${crypto.randomUUID().slice(0, 8)}`,
    label: '',
    type,
    options: '',
    required: false,
  };
}

export function toQuestion(field: FormField): Question {
  return { ...field, options: field.options.join('\n') };
}

export function toField(question: Question): FormField {
  const lines = question.type === 'choice' ? question.options.split('\n') : [];
  return {
    ...question,
    options: [...new Set(lines.map(line => line.trim()).filter(Boolean))],
  };
}
