import { ActionIcon, Group, Select, Switch, Textarea } from '@mantine/core';
import { ArrowDown, ArrowUp, Trash2 } from 'lucide-react';
import type { ApiForm } from '../../../components/forms/api-form';
import { Card } from '../../../components/layout/Card';
import { useT } from './locale';
import {
  type FormValues,
  ICON_BY_TYPE,
  type Question,
  QUESTION_TYPES,
} from './questions';

interface QuestionEditorProps {
  form: ApiForm<FormValues>;
  question: Question;
  index: number;
  isNewest: boolean;
}

export function QuestionEditor({
  form,
  question,
  index,
  isNewest,
}: QuestionEditorProps): React.JSX.Element {
  const t = useT();
  const path = `fields.${index}`;
  const place = { number: index + 1 };
  const Icon = ICON_BY_TYPE[question.type];
  const move = (step: number): void =>
    form.reorderListItem('fields', { from: index, to: index + step });

  return (
    <Card pb="xs">
      <Group gap="sm" align="flex-start">
        <Textarea
          flex="3 1 220px"
          minRows={1}
          label={t('question', place)}
          autoFocus={isNewest}
          {...form.getInputProps(`${path}.label`)}
        />
        <Select
          flex="1 1 130px"
          label={t('type')}
          leftSection={<Icon />}
          data={QUESTION_TYPES.map(value => ({
            value,
            label: t(`types.${value}`),
          }))}
          {...form.getInputProps(`${path}.type`)}
        />
      </Group>
      {question.type === 'choice' && (
        <Textarea
          label={t('options')}
          {...form.getInputProps(`${path}.options`)}
        />
      )}
      <Group gap={2}>
        <Switch
          mr="auto"
          label={t('required')}
          {...form.getInputProps(`${path}.required`, { type: 'checkbox' })}
        />
        {index > 0 && (
          <ActionIcon aria-label={t('up', place)} onClick={() => move(-1)}>
            <ArrowUp />
          </ActionIcon>
        )}
        {index < form.values.fields.length - 1 && (
          <ActionIcon aria-label={t('down', place)} onClick={() => move(1)}>
            <ArrowDown />
          </ActionIcon>
        )}
        <ActionIcon
          aria-label={t('remove', place)}
          onClick={() => form.removeListItem('fields', index)}
        >
          <Trash2 />
        </ActionIcon>
      </Group>
    </Card>
  );
}
