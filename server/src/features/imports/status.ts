import { isPastDate } from './cells/days';
import { folded } from './cells/text';

const ENDED =
  /^(cancell?ed|deleted|left|leaver|inactive|deactivated|erased|archived|terminated|(cancel|anul|desactiv|borr|elimin|archiv)ad[oa]|inactiv[oa]|(de )?baja|datos borrados)$/;
const ACTIVE_HEADING = /(?<!in)activ[eo]/;
const LEFT_HEADING = /inactiv|archived|leav|left|termination|baja/;
const YES = /^(y|yes|true|1|x|s|si|verdadero)$/;
const NO = /^(n|no|false|0|falso)$/;

/** A status column matters only where it says that the shift is off or the person has gone. Answers with the words that say so. */
export function endedStatus(cell: string, heading: string): string | undefined {
  const [text, question] = [folded(cell), folded(heading)];
  if (ACTIVE_HEADING.test(question) && NO.test(text)) {
    return `${heading} ${cell}`;
  }
  if (LEFT_HEADING.test(question) && (YES.test(text) || isPastDate(cell))) {
    return heading;
  }
  return ENDED.test(text) ? cell : undefined;
}
