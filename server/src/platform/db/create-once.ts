import { Refusal } from '../refusal';
import { brokenConstraint } from './errors';

/**
 * Makes a creating call safe to repeat. A repeat breaks the primary key or is
 * refused by a rule; either way, the caller's record with that id is the answer.
 */
export async function createOnce<Item>(
  id: string | undefined,
  create: () => Promise<Item>,
  findOwn: (id: string) => Promise<{ record: Item }[]>,
): Promise<Item> {
  try {
    return await create();
  } catch (error) {
    const constraint = brokenConstraint(error);
    if (id && (constraint || error instanceof Refusal)) {
      const [stored] = await findOwn(id);
      if (stored) {
        return stored.record;
      }
    }
    // The id is somebody else's.
    throw constraint?.endsWith('_pkey') ? new Refusal('not_found') : error;
  }
}
