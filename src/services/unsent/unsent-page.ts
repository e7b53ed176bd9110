import type { Language } from '@callmark/contract';
import type { Files, KeptFile } from '../../device/files';
import { translatorFor } from '../../i18n/i18n';
import type { EndedSession } from '../../redux/types/session';
import type { UnsentItem } from './describe-entry';

const STYLE =
  'body{font:16px/1.4 system-ui,sans-serif;max-width:40rem;margin:auto;padding:1rem;overflow-wrap:anywhere}' +
  'section{border-top:1px solid #ccc;margin-top:1.5rem;break-inside:avoid}' +
  'p{margin:.25rem 0;white-space:pre-wrap}img{max-width:100%;max-height:32rem;margin-top:.5rem}';

function literal(text: string): string {
  return text.replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);
}

function paragraphs(lines: string[]): string {
  return lines.map(line => `<p>${literal(line)}</p>`).join('');
}

/** One web page with its photos and PDFs inside it, which any phone or computer can open, print or forward. */
export async function unsentPage(
  items: UnsentItem[],
  { personName, agencyName, timezone }: EndedSession,
  { language, files }: { language: Language; files: Files },
): Promise<string> {
  const t = translatorFor(language);

  async function attachment(file: KeptFile, title: string): Promise<string> {
    if (!(await files.exists(file.name))) {
      return paragraphs([t('auth.closed.fileLost')]);
    }
    const base64 = await files.read(await files.uri(file.name));
    const uri = `data:${literal(file.mimeType)};base64,${base64}`;
    const name = literal(file.originalName ?? `${title}.pdf`);
    return file.mimeType.startsWith('image/')
      ? `<img alt="${literal(title)}" src="${uri}">`
      : `<p><a download="${name}" href="${uri}">${name}</a></p>`;
  }

  const heading = literal(t('auth.closed.pageTitle', { agency: agencyName }));
  const parts = [
    `<!doctype html><html lang="${language}"><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<title>${heading}</title><style>${STYLE}</style><h1>${heading}</h1>`,
    paragraphs([personName, t('auth.closed.zone', { zone: timezone })]),
  ];
  for (const item of items) {
    parts.push(
      `<section><h2>${literal(item.title)}</h2>`,
      paragraphs([item.savedAt, ...item.facts]),
    );
    for (const file of item.files) {
      parts.push(await attachment(file, item.title));
    }
    parts.push('</section>');
  }
  return parts.join('\n');
}
