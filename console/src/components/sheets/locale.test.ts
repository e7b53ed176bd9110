import { IMPORT_FIELDS, LANGUAGES } from '@callmark/contract';
import { expect, it } from 'vitest';
import { meaningOf } from '../../../../server/src/features/imports/columns/headings';
import { useT as useFieldT } from './locale';

it.each(LANGUAGES)(
  'names each field in %s as the importer knows it',
  language => {
    const t = useFieldT.in(language);
    for (const [kind, fields] of Object.entries(IMPORT_FIELDS)) {
      expect(fields.map(field => meaningOf(kind, t(field), [])?.field)).toEqual(
        fields,
      );
    }
  },
);
