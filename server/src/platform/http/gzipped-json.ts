import { promisify } from 'node:util';
import { gunzip, gzip, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import type { JsonText } from './json-text';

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

/** An answer that is compressed once, to be sent many times. */
export class GzippedJson<Value> {
  /** Only ties the class to its type. */
  declare readonly value?: Value;

  private constructor(private readonly bytes: Buffer) {}

  static async of<Value>(json: JsonText<Value>): Promise<GzippedJson<Value>> {
    return new GzippedJson(await promisify(gzip)(json.text));
  }

  async send(request: Request, response: Response): Promise<void> {
    if (request.acceptsEncodings('gzip')) {
      response.setHeader('Content-Encoding', 'gzip').end(this.bytes);
    } else {
      response.end(await promisify(gunzip)(this.bytes));
    }
  }
}
