import {
  createFormat,
  type Format,
  type Profile,
  type Shift,
} from '@callmark/contract';
import { type AgencyClient, agencyClient } from '@callmark/contract/client';
import { createContext, use, useEffect, useState } from 'react';
import type { Tone } from '../../../src/themes/palettes';
import type { Sample } from '../../sample/people';
import { PREVIEW_PATHS } from '../addresses';
import { watchWorld } from '../world';
import { LINK_TITLES } from './link-titles';
import { createRecordsReader, type Records } from './records';

const POLL_MS = 2000;
const NOTICE_MS = 5000;

/** The sample agency's records, and a client to change them. */
export interface AgencyState extends Records {
  api: AgencyClient;
  format: Format;
  /** The person behind the first test login. */
  leadId: Profile['id'];
  nameOf: (talentId: string) => string;
  shiftOf: (shiftId: string | null) => Shift | undefined;
  /** Does something, says how it went, and reads the records again. */
  act: (work: () => unknown, done?: string) => Promise<void>;
}

interface Notice {
  tone: Tone;
  text: string;
}

const NO_ANSWER: Notice = {
  tone: 'warning',
  text: 'The server is not answering. Start it with npm run dev.',
};

export const AgencyStateContext = createContext<AgencyState | null>(null);

export function useAgencyState(): AgencyState {
  return use(AgencyStateContext) as AgencyState;
}

const sample: Sample = await (await fetch(PREVIEW_PATHS.sample)).json();
const api = agencyClient(PREVIEW_PATHS.api, sample.apiKey);
const readRecords = createRecordsReader(api, sample.leadId);

function agencyStateOf(records: Records, act: AgencyState['act']): AgencyState {
  const names = new Map(
    records.talent.map(({ id, firstName, lastName }) => [
      id,
      `${firstName} ${lastName}`.trim(),
    ]),
  );
  const shifts = new Map<string | null, Shift>(
    records.shifts.map(shift => [shift.id, shift]),
  );
  return {
    ...records,
    api,
    format: createFormat('en', records.agency.timezone),
    leadId: sample.leadId,
    nameOf: id => names.get(id) || 'Erased person',
    shiftOf: id => shifts.get(id),
    act,
  };
}

/** A slow poll must not undo what a later read has shown. */
function keepingNewer(read: Records): (shown: Records | null) => Records {
  return shown => (shown && shown.readAt > read.readAt ? shown : read);
}

export function usePolledAgencyState(): {
  agencyState: AgencyState | null;
  notice: Notice | null;
} {
  const [records, setRecords] = useState<Records | null>(null);
  const [answering, setAnswering] = useState(true);
  const [notice, setNotice] = useState<Notice | null>(null);

  useEffect(() => {
    async function poll(): Promise<void> {
      const read = await readRecords().catch(() => null);
      setAnswering(read !== null);
      if (read) {
        setRecords(keepingNewer(read));
      }
    }
    void poll();
    const timer = setInterval(() => document.hidden || poll(), POLL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  useEffect(
    () =>
      watchWorld(
        'links',
        ([link]) =>
          link &&
          setNotice({
            tone: 'info',
            text: `${LINK_TITLES[link.kind]}: ${link.target}`,
          }),
      ),
    [],
  );

  const act: AgencyState['act'] = async (work, done) => {
    try {
      await work();
      setRecords(keepingNewer(await readRecords()));
      setNotice(done ? { tone: 'accent', text: done } : null);
    } catch (error) {
      setNotice({ tone: 'danger', text: (error as Error).message });
    }
  };

  return {
    agencyState: records && agencyStateOf(records, act),
    notice: answering ? notice : NO_ANSWER,
  };
}
