export { groupBy } from '@callmark/contract';
