export interface CrashReports {
  /** The id is all that a report says about the person. */
  identify: (userId: string | null) => void;
  report: (error: unknown) => void;
}
