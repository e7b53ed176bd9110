import { expect, it } from 'vitest';
import {
  documentStatusOn,
  isExpiring,
  whyNotReplace,
  whyNotUpload,
} from './documents';

const TODAY = '2027-03-01';

it.for([
  ['approved', '2027-03-01', 'approved'],
  ['approved', '2027-02-28', 'expired'],
  ['pending', '2027-02-28', 'expired'],
  ['approved', null, 'approved'],
])(
  'on 1 Mar, shows one that is %s until %s as %s',
  ([status, expiresOn, shown]) => {
    expect(documentStatusOn({ status, expiresOn }, TODAY)).toBe(shown);
  },
);

it.for([
  ['2027-02-28', null, false],
  ['2027-03-01', null, true],
  ['2027-03-31', null, true],
  ['2027-04-01', null, false],
  ['2027-06-01', '2027-06-01', false],
  ['2027-06-01', '2027-06-02', true],
  [null, '2027-06-02', false],
])(
  'on 1 Mar, valid until %s and booked until %s is expiring: %s',
  ([expiresOn, lastBookedDay, expiring]) => {
    expect(isExpiring({ expiresOn }, TODAY, lastBookedDay)).toBe(expiring);
  },
);

it.for([
  ['rejected', null, null],
  ['approved', '2027-02-28', null],
  ['approved', '2027-03-31', null],
  ['approved', '2027-04-01', 'document_not_replaceable'],
  ['pending', null, 'document_not_replaceable'],
])(
  'answers replacing one that is %s until %s with %s',
  ([status, expiresOn, cause]) => {
    expect(whyNotReplace({ status, expiresOn }, TODAY, null)).toBe(cause);
  },
);

it.for([
  ['application/pdf', 10_485_760, null],
  ['image/png', 10_485_761, 'too_large'],
  ['image/heic', 1000, 'wrong_type'],
  ['application/pdf', 0, 'file_empty'],
])('answers a file of %s and %i bytes with %s', ([mimeType, size, cause]) => {
  expect(whyNotUpload({ mimeType, size })).toBe(cause);
});
