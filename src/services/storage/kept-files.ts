import type { KeptFile } from '../../device/files';
import { selectDrafts, selectOutbox } from '../../redux/selectors/outbox';
import {
  type AnyDraft,
  filesOf,
  type OutboxEntry,
  photosOf,
} from '../../redux/types/outbox';
import type { Context } from '../context';
import { draftItemStore, outboxItemStore } from './item-store';

async function removeUnused(
  { device, report }: Context,
  names: string[],
  users: { entries: readonly OutboxEntry[]; drafts: AnyDraft[] },
): Promise<void> {
  const inUse = new Set(
    [...users.entries.flatMap(filesOf), ...users.drafts.flatMap(photosOf)].map(
      file => file.name,
    ),
  );
  await Promise.all(
    names
      .filter(name => !inUse.has(name))
      .map(name => device.files.remove(name).catch(report)),
  );
}

/** Deletes those of these files that no entry or draft still needs. */
export function releaseFiles(
  context: Context,
  files: KeptFile[],
): Promise<void> {
  const state = context.store.getState();
  return removeUnused(
    context,
    files.map(file => file.name),
    {
      entries: selectOutbox(state),
      drafts: Object.values(selectDrafts(state)),
    },
  );
}

/**
 * Deletes the files that nobody's entry or draft names. It is safe only at
 * launch, before a screen can hold a file that it has yet to save.
 */
export async function sweepFiles(context: Context): Promise<void> {
  const { files, storage } = context.device;
  const names = await files.list();
  if (names.length === 0) {
    return;
  }
  const [entries, drafts] = await Promise.all([
    outboxItemStore(storage).read(),
    draftItemStore(storage).read(),
  ]);
  if ([entries, drafts].every(each => !each.failed && !each.unparsable)) {
    await removeUnused(context, names, {
      entries: entries.items,
      drafts: drafts.items,
    });
  }
}
