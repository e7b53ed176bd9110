import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createGzip, gunzip, gzip, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import { JsonText, toJson } from './json-text';

/** Shorter ones are not worth compressing, and longer ones would hold up other calls. */
const SHORT_ANSWER = { from: 1024, to: 16_384 };

/** Compresses a short answer on the spot, which costs less than handing it to a thread as `compression` does. */
export function sendJson(
  request: Request,
  response: Response,
  text: string,
): void {
  if (
    text.length >= SHORT_ANSWER.from &&
    text.length < SHORT_ANSWER.to &&
    !response.headersSent &&
    request.acceptsEncodings('gzip')
  ) {
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(text));
  } else {
    response.end(text);
  }
}

/** An answer that is compressed beforehand: to be sent many times, or while the database is still at work. */
export class GzippedJson<Value> {
  constructor(readonly bytes: Buffer) {}

  static async of<Value>(json: JsonText<Value>): Promise<GzippedJson<Value>> {
    return new GzippedJson(await promisify(gzip)(json.text));
  }

  async unzip(): Promise<JsonText<Value>> {
    return new JsonText(String(await promisify(gunzip)(this.bytes)));
  }
}

interface LongAnswer<Whole extends { items: unknown[] }> {
  add: (items: readonly JsonText<Whole['items'][number]>[]) => void;
  end: (rest: Omit<Whole, 'items'>) => Promise<GzippedJson<Whole>>;
}

/** Compresses an answer's `items` as they are made, so that they are never all in memory. Each batch needs an item, and `rest` a field. */
export function beginLongAnswer<
  Whole extends { items: unknown[] },
>(): LongAnswer<Whole> {
  const stream = createGzip();
  const bytes = buffer(stream);
  let separator = '';
  stream.write('{"items":[');
  return {
    add(items) {
      stream.write(separator + items.map(toJson).join());
      separator = ',';
    },
    async end(rest) {
      stream.end(`],${JSON.stringify(rest).slice(1)}`);
      return new GzippedJson(await bytes);
    },
  };
}
