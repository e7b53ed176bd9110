import { createFormat, dayOf } from '@callmark/contract';
import { Buffer } from 'buffer/index.js';
import { selectLanguage } from '../../redux/selectors/preferences';
import type { EndedSession } from '../../redux/types/session';
import type { Context } from '../context';
import { draftItemStore, outboxItemStore } from '../storage/item-store';
import { describeDraft } from './describe-draft';
import { describeEntry, type UnsentItem } from './describe-entry';
import { unsentPage } from './unsent-page';

/** The outbox and drafts of an account that has been closed. They stay on the phone, in case their owner is taken on again. */
export interface UnsentWork {
  /** The oldest first, and drafts last. Rejects rather than leave anything out. */
  list: (of: EndedSession) => Promise<UnsentItem[]>;
  /** False when the person cancels saving. */
  save: (of: EndedSession) => Promise<boolean>;
}

export function createUnsentWork({
  device,
  store,
  clock,
}: Context): UnsentWork {
  const { files, storage } = device;

  const list: UnsentWork['list'] = async ({ talentId, timezone, names }) => {
    const { items, failed } = await outboxItemStore(storage).read(talentId);
    const drafts = await draftItemStore(storage).read(talentId);
    if (failed || drafts.failed) {
      throw new Error('The unsent work could not be read.');
    }
    const format = createFormat(selectLanguage(store.getState()), timezone);
    return items
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
      .map(entry => describeEntry(entry, names, format))
      .concat(drafts.items.map(draft => describeDraft(draft, names, format)));
  };

  return {
    list,
    async save(of) {
      const language = selectLanguage(store.getState());
      const page = await unsentPage(await list(of), of, { language, files });
      return files.save({
        name: `callmark-${dayOf(clock.now(), of.timezone)}.html`,
        mimeType: 'text/html',
        base64: Buffer.from(page).toString('base64'),
      });
    },
  };
}
