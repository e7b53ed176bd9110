import {
  type Endpoint,
  type RefusalCode,
  STATUS_BY_CODE,
  WORDING,
  wordRefusal,
} from '@callmark/contract';

/** The app's own sentences serve, except where a programmer needs more. */
const MEANINGS: Record<RefusalCode, string> = {
  ...WORDING.en.refusals,
  invalid: 'The request is malformed. `fields` names each fault.',
  unauthenticated:
    'The key, token or cookie is missing, wrong or no longer valid.',
  forbidden:
    "The staff member's role does not allow this, they must add an authenticator first, or a write with their cookie lacks this server's `Origin`.",
  not_found: "There is no such record, or it is somebody else's.",
  resync: '`updatedSince` can no longer be honoured. Read the list afresh.',
  wrong_state: "The record's state does not allow this. `reason` says why.",
  shift_not_open: 'The shift is full, cancelled or over.',
  too_large:
    'JSON may be 2 MiB (64 KiB without a token), with 50,000 values, 16 deep. A file may be 10 MiB, or 50 MiB for an import.',
  unavailable: 'The database or the disk is out of reach. Try again.',
};

function refusalsByShape(endpoint: Endpoint): RefusalCode[] {
  const { access, params, query, body, upload } = endpoint;
  const applies: [RefusalCode, unknown][] = [
    ['invalid', params ?? query ?? body ?? upload],
    ['unauthenticated', access !== 'public'],
    ['forbidden', access === 'agency' || access === 'staff'],
    ['not_found', params],
    ['resync', query?.shape.updatedSince],
    ['too_large', body ?? upload],
    ['wrong_type', upload && !endpoint.options],
    ['unavailable', true],
  ];
  return applies.filter(([, reason]) => reason).map(([code]) => code);
}

/** A response for each status, which explains the codes that it may carry. */
export function refusalResponses(endpoint: Endpoint, schema: object): object {
  const response = (description: string, sample: RefusalCode): object => ({
    description,
    content: {
      'application/json': { schema, example: wordRefusal(sample, 'en') },
    },
  });
  const codes = [...refusalsByShape(endpoint), ...(endpoint.refusals ?? [])];
  const byStatus = codes.map(code => {
    const status = STATUS_BY_CODE[code];
    const meanings = codes
      .filter(each => STATUS_BY_CODE[each] === status)
      .map(each => `\`${each}\`: ${MEANINGS[each]}`);
    return [status, response(meanings.join('\n\n'), code)];
  });
  return {
    ...Object.fromEntries(byStatus.reverse()),
    default: response('Any other refusal.', 'internal'),
  };
}
