import { folded } from './cells/text';

const ENDED =
  /^(cancell?ed|deleted|left|leaver|inactive|deactivated|erased|archived|terminated|(cancel|anul|desactiv|borr|elimin|archiv)ad[oa]|inactiv[oa]|(de )?baja|datos borrados)$/;

/** A status column matters only where it says that the shift is off or the person has gone. */
export function endedStatus(cell: string): string | undefined {
  return ENDED.test(folded(cell)) ? cell : undefined;
}
