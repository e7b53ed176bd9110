import type { Column, Content } from 'pdfmake/interfaces';
import type { PdfDefinition } from './pdf';
import { printable } from './printable';
import type { Row, Section } from './statement-lines';
import type { StatementWording } from './statement-wording';

export type Labelled = [label: string, value: string];

/** All the text of a statement, ready to be laid out. */
export interface Statement {
  words: StatementWording;
  language: string;
  paper: keyof typeof PAPER_WIDTHS;
  paymentId: string;
  agencyName: string;
  agencyContact: string;
  personName: string;
  facts: Labelled[];
  sections: Section[];
  subtotals: Labelled[];
  total: string;
}

const PAPER_WIDTHS = { A4: 595, LETTER: 612 };
const MARGIN = 48;
const MUTED = '#5F5F5F';
const ACCENT = '#1F7A2E';
const FIGURE_WIDTHS = { length: 66, hours: 46, rate: 72, amount: 88 };
const TOTAL_WIDTH = 170;
const LINES_IN_A_BLOCK = 12;

// Every width is fixed, since a flexible column grows past the page to fit one long word.
function rowAcross(width: number, row: Row): Column[] {
  const figures = (['length', 'hours', 'rate', 'amount'] as const).map(
    name => ({
      text: row[name],
      width: FIGURE_WIDTHS[name],
      alignment: 'right' as const,
      ...(name === 'length' && { color: MUTED }),
    }),
  );
  const taken = figures.reduce((sum, column) => sum + column.width, 0);
  return [{ text: printable(row.label), width: width - taken }, ...figures];
}

function heading(statement: Statement, width: number): Content[] {
  const { words, agencyName, personName, facts, total } = statement;
  return [
    {
      columns: [
        { text: printable(agencyName), width: width - TOTAL_WIDTH },
        { text: words.title, color: ACCENT, alignment: 'right' },
      ],
      bold: true,
      fontSize: 13,
    },
    {
      canvas: [{ type: 'rect', x: 0, y: 0, w: width, h: 2, color: ACCENT }],
      margin: [0, 8, 0, 18],
    },
    {
      columns: [
        {
          text: printable(personName),
          width: width - TOTAL_WIDTH,
          style: 'large',
        },
        {
          stack: [
            { text: total, style: 'large' },
            { text: words.total, style: 'small' },
          ],
          alignment: 'right',
        },
      ],
    },
    {
      columns: facts.map(([label, value]) => ({
        stack: [{ text: label, style: 'small' }, { text: printable(value) }],
        width: width / 3,
      })),
      margin: [0, 12, 0, 14],
    },
    {
      table: {
        widths: ['*'],
        body: [[{ text: words.notice, fillColor: '#F1F1F1', margin: [10, 6] }]],
      },
      layout: 'noBorders',
      fontSize: 9,
      marginBottom: 12,
    },
  ];
}

/** A block stays on one page, so a long section is several. */
function blocksOf(section: Section, width: number): Content[] {
  const lines: Content[] = [
    { text: printable(section.heading), bold: true },
    ...(section.detail
      ? [{ text: printable(section.detail), style: 'small' }]
      : []),
    ...section.rows.map(row => ({
      columns: rowAcross(width, row),
      marginTop: 2,
    })),
  ];
  const blocks: Content[] = [];
  while (lines.length > 0) {
    blocks.push({ stack: lines.splice(0, LINES_IN_A_BLOCK) });
  }
  return blocks;
}

function table({ words, sections }: Statement, width: number): Content {
  const titles = { ...words, label: words.description, length: '' };
  const blocks = sections.flatMap(section => blocksOf(section, width));
  return {
    table: {
      widths: [width],
      headerRows: 1,
      dontBreakRows: true,
      body: [
        { columns: rowAcross(width, titles), style: 'small' },
        ...blocks,
      ].map(block => [block]),
    },
    layout: 'ruled',
  };
}

function closing(statement: Statement): Content {
  const { words, subtotals, total, agencyContact } = statement;
  const sum = ([label, value]: Labelled): Column[] => [
    { text: label, alignment: 'right' },
    { text: value, alignment: 'right', width: 110 },
  ];
  return {
    stack: [
      ...subtotals.map(each => ({ columns: sum(each), marginBottom: 3 })),
      { columns: sum([words.total, total]), bold: true, fontSize: 11 },
      {
        text: printable(`${words.questions} ${agencyContact}`),
        style: 'small',
        marginTop: 24,
      },
    ],
    marginTop: 10,
    unbreakable: true,
  };
}

export function layOut(statement: Statement): PdfDefinition {
  const { words, paper, language, agencyName, paymentId } = statement;
  const width = PAPER_WIDTHS[paper] - 2 * MARGIN;
  return {
    info: { title: words.title, author: agencyName, creator: 'Callmark' },
    language,
    pageSize: paper,
    pageMargins: [MARGIN, MARGIN, MARGIN, 60],
    defaultStyle: { font: 'NotoSans', fontSize: 9.5 },
    styles: {
      large: { fontSize: 18, bold: true },
      small: { fontSize: 8.5, color: MUTED },
    },
    content: [
      ...heading(statement, width),
      table(statement, width),
      closing(statement),
    ],
    footer: {
      columns: [words.footer, paymentId],
      style: 'small',
      margin: [MARGIN, 18],
    },
  };
}
