import {
  type ImportKind,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
  PROGRESS_TYPE,
} from '@callmark/contract';
import { ApiRefusal, sendRequest, uploadOf } from '@callmark/contract/client';
import { api, API_URL } from '../../api';

/** A file, or pasted rows. It is sent whole each time, since the server keeps nothing of it. */
export interface Source {
  name: string;
  content: Blob;
  isPasted?: boolean;
}

const ENDPOINTS = { talent: api.importTalent, shifts: api.importShifts };

async function readReport(
  body: NonNullable<Response['body']>,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let rest = '';
  for (;;) {
    const { done, value } = await reader.read();
    if (done) {
      return JSON.parse(rest);
    }
    const lines = (rest + value).split('\n');
    rest = lines.pop() ?? '';
    lines.forEach(line => onProgress(JSON.parse(line)));
  }
}

export async function sendSheet(
  kind: ImportKind,
  { content }: Source,
  options: ImportOptions,
  onProgress: (progress: ImportProgress) => void,
  signal?: AbortSignal,
): Promise<ImportReport> {
  const { body } = uploadOf(content);
  body.append('options', JSON.stringify(options));
  const response = await sendRequest({ url: API_URL }, ENDPOINTS[kind], {
    body,
    signal,
    headers: {
      accept: PROGRESS_TYPE,
      'accept-language': document.documentElement.lang,
    },
  });
  if (!response.ok || !response.body) {
    throw new ApiRefusal(await response.json());
  }
  return readReport(response.body, onProgress);
}
