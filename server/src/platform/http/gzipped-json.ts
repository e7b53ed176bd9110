import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import type { JsonText } from './json-text';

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
