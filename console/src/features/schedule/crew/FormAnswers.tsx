import type {
  CrewOverview,
  FormField,
  NamedFormResponse,
} from '@callmark/contract';
import { Select } from '@mantine/core';
import { ClipboardList } from 'lucide-react';
import { api } from '../../../api';
import { PersonCell } from '../../../components/display/PersonCell';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FileThumbnail } from '../../../components/files/FileThumbnail';
import type { Column, PlainValue } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { inOneLine, useFormat } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { crewFilters } from '../filters';
import { TypedText } from '../TypedText';
import { useT } from './locale';
import { idOf, type Subject } from './subject';

const CHARACTER_WIDTH = 6.5;

/** A form may have been edited between answers, so each wording of a question has its own column. */
function questionOf({ key, type, label }: FormField): string {
  return `${key} ${type} ${label}`;
}

interface FormAnswersProps {
  subject: Subject;
  forms: CrewOverview['forms'];
}

export function FormAnswers({
  subject,
  forms,
}: FormAnswersProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const [filters, setFilters] = useFilters(crewFilters);
  const { id = '', name = '' } =
    forms.find(form => form.id === filters.form) ?? forms[0] ?? {};
  const list = useList(api.getFormAnswers, {
    params: { id },
    query: idOf(subject),
  });
  const questions = new Map(
    list.rows?.flatMap(({ fields }) =>
      fields.map(field => [questionOf(field), field]),
    ),
  );
  const shiftOf = ({ role, callTime }: NamedFormResponse): string =>
    inOneLine(role, format.date(callTime));

  function columnOf([question, { key, label, type }]: [
    string,
    FormField,
  ]): Column<NamedFormResponse> {
    function answerOf({ fields, answers }: NamedFormResponse): PlainValue {
      const answer =
        fields.some(field => questionOf(field) === question) &&
        Object.hasOwn(answers, key)
          ? answers[key]
          : null;
      return typeof answer === 'boolean'
        ? t(answer ? 'common.yes' : 'common.no')
        : answer;
    }
    const column = {
      id: question,
      header: label,
      width: Math.min(280, 64 + label.length * CHARACTER_WIDTH),
      value: answerOf,
      sortable: true,
    };
    switch (type) {
      case 'photo':
        return {
          ...column,
          value: row => answerOf(row) && t('answers.photo'),
          cell: row =>
            answerOf(row) && (
              <FileThumbnail
                fileKey={String(answerOf(row))}
                name={inOneLine(row.name, label)}
              />
            ),
        };
      case 'text':
        return {
          ...column,
          width: 280,
          cell: row => <TypedText>{answerOf(row)}</TypedText>,
        };
      case 'number':
        return { ...column, kind: 'number' };
      default:
        return { ...column, width: Math.max(140, column.width) };
    }
  }

  const columns: Column<NamedFormResponse>[] = [
    {
      id: 'respondent',
      header: t('person'),
      width: 220,
      sortable: true,
      value: row => row.name,
      cell: row => (
        <PersonCell
          name={row.name}
          detail={subject.kind === 'event' && shiftOf(row)}
        />
      ),
    },
    { id: 'shift', header: t('shift'), value: shiftOf, hideBelow: Infinity },
    ...[...questions].map(columnOf),
    {
      id: 'submitted',
      header: t('answers.submitted'),
      kind: 'instant',
      width: 160,
      sortable: true,
      value: row => row.submittedAt,
    },
  ];

  return (
    <>
      <Select
        radius="xl"
        maw={320}
        aria-label={t('answers.form')}
        data={forms.map(form => ({
          value: form.id,
          label: `${form.name} (${format.number(form.responses)})`,
        }))}
        value={id}
        onChange={form => setFilters({ form })}
      />
      <DataTable
        label={`${name}, ${subject.name}`}
        list={list}
        columns={columns}
        empty={
          <EmptyState
            icon={ClipboardList}
            tone="muted"
            title={t('answers.empty')}
          >
            {t('answers.emptyDetail')}
          </EmptyState>
        }
      />
    </>
  );
}
