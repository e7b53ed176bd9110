import type { ImportReport } from '@callmark/contract';
import type { Remark } from './faults';
import type { Place, SheetRow } from './files/table';

/** A column, or only a field where the file has no column for it. */
export interface Across {
  field: string | null;
  index?: number;
}

interface FoundFault {
  remark: Remark;
  row?: Place & Partial<SheetRow>;
  across?: Across;
}

/** What an import has to say about a file, gathered as it goes. */
export class Findings {
  readonly faults: FoundFault[] = [];
  readonly warnings = new Map<string, { remark: Remark; rows: number[] }>();
  dateChoices: ImportReport['dateChoices'] = [];
  leftOut = 0;
  private readonly reported = new Set<string>();

  fault(
    { code, values }: Remark,
    row?: FoundFault['row'],
    across?: Across,
  ): void {
    this.faults.push({ remark: { code, values }, row, across });
  }

  /** For a fault of the whole file, which any number of rows may run into. */
  faultOnce(topic: string, ...fault: Parameters<Findings['fault']>): void {
    if (!this.reported.has(topic)) {
      this.reported.add(topic);
      this.fault(...fault);
    }
  }

  /** Rows with the same warning share it. */
  warn({ code, values }: Remark, place?: Place): void {
    const key = JSON.stringify([code, values]);
    const warning = this.warnings.get(key) ?? {
      remark: { code, values },
      rows: [],
    };
    this.warnings.set(key, warning);
    if (place) {
      warning.rows.push(place.row);
    }
  }

  leaveOut(why: Remark, place: Place): void {
    this.leftOut++;
    this.warn(why, place);
  }
}
