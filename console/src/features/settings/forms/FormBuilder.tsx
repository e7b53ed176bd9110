import { type Form as StoredForm, LIMITS } from '@callmark/contract';
import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { WithPreview } from '../WithPreview';
import { FormPreview } from './FormPreview';
import { useT } from './locale';
import { QuestionEditor } from './QuestionEditor';
import {
  ICON_BY_TYPE,
  newQuestion,
  type Question,
  QUESTION_TYPES,
  toField,
  toQuestion,
} from './questions';

export function FormBuilder({
  stored,
}: {
  stored?: StoredForm;
}): React.JSX.Element {
  const t = useT();
  const [newestKey, setNewestKey] = useState<string>();
  const form = useApiForm({
    endpoint: stored ? api.editForm : api.createForm,
    seen: stored?.updatedAt,
    values: {
      name: stored?.name ?? '',
      fields: stored?.fields.map(toQuestion) ?? [newQuestion('text')],
    },
    labels: { name: t('common.name'), fields: t('questions') },
    show: { fields: fields => fields.map(({ label }) => label).join('\n') },
    check: ({ fields }) => ({
      fields: fields.length === 0 && t('needsQuestion'),
    }),
    request: ({ name, fields }) => ({
      params: { id: stored?.id },
      body: { name, fields: fields.map(toField) },
    }),
    done: t('common.saved'),
  });
  const { name, fields } = form.values;

  function add(type: Question['type']): void {
    const question = newQuestion(type);
    setNewestKey(question.key);
    form.insertListItem('fields', question);
  }

  return (
    <Form form={form}>
      <WithPreview
        preview={<FormPreview name={name} fields={fields.map(toField)} />}
      >
        <TextInput
          data-autofocus
          description={stored && t('kept')}
          {...form.getInputProps('name')}
        />
        {fields.map((question, index) => (
          <QuestionEditor
            key={question.key}
            form={form}
            question={question}
            index={index}
            isNewest={question.key === newestKey}
          />
        ))}
        <Stack gap="xs" role="group" aria-label={t('addQuestion')}>
          <Text size="sm" c="dimmed">
            {t('addQuestion')}
          </Text>
          <Group gap="xs">
            {QUESTION_TYPES.map(type => {
              const Icon = ICON_BY_TYPE[type];
              return (
                <Button
                  key={type}
                  variant="default"
                  leftSection={<Icon />}
                  disabled={fields.length >= LIMITS.formFields}
                  onClick={() => add(type)}
                >
                  {t(`types.${type}`)}
                </Button>
              );
            })}
          </Group>
        </Stack>
      </WithPreview>
    </Form>
  );
}
