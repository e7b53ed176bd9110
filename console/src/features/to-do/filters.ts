import { TO_DO_KINDS } from '@callmark/contract';
import * as z from 'zod';
import { defineFilters } from '../../lib/filters';

export const toDoFilters = defineFilters({ kind: z.enum(TO_DO_KINDS) });
