import type { ImportKind, ImportReport } from '@callmark/contract';
import { Button } from '@mantine/core';
import { isOutage } from '../../../api';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Notice } from '../../../components/feedback/Notice';
import { useLeaveGuard } from '../../../components/forms/leave-guard';
import { Card } from '../../../components/layout/Card';
import { useProblem } from '../../../lib/problems';
import classes from '../import.module.css';
import { useT } from '../locale';
import type { Source } from '../send-sheet';
import { useImport } from '../use-import';
import { ColumnList } from './ColumnList';
import { ConfirmBar } from './ConfirmBar';
import { Faults } from './Faults';
import { FileBar } from './FileBar';
import { Preview } from './Preview';
import { ProgressLine } from './ProgressLine';
import { Warnings } from './Warnings';

interface ReviewFileProps {
  kind: ImportKind;
  source: Source;
  onImported: (report: ImportReport) => void;
  onDiscard: () => void;
}

export function ReviewFile({
  kind,
  source,
  onImported,
  onDiscard,
}: ReviewFileProps): React.JSX.Element {
  const t = useT();
  const problemOf = useProblem();
  const { review, check, save, progress } = useImport(kind, source, onImported);
  const isBusy = check.isFetching || save.isPending;
  const mayLeave = useLeaveGuard(
    () => save.isPending || Boolean(review?.options.corrections.length),
  );
  const progressLine = (
    <ProgressLine progress={progress} isTrial={!save.isPending} />
  );

  function trouble(): string | undefined {
    if (save.error) {
      return isOutage(save.error) ? t('unconfirmed') : problemOf(save.error);
    }
    return check.error ? problemOf(check.error) : save.data && t('outdated');
  }

  return (
    <>
      <FileBar
        source={source}
        review={review}
        disabled={save.isPending}
        onDiscard={async () => (await mayLeave()) && onDiscard()}
      />
      {!review &&
        (isBusy ? (
          <Card aria-busy>{progressLine}</Card>
        ) : (
          <ErrorState error={check.error} onRetry={check.refetch} />
        ))}
      {review && (
        <>
          <div
            className={classes.review}
            aria-busy={isBusy}
            inert={save.isPending}
          >
            <div className={classes.outcome}>
              <Faults {...review} />
              <Warnings {...review} />
              <Preview {...review} />
            </div>
            {review.report.columns.length > 0 && <ColumnList {...review} />}
          </div>
          <div className={classes.bar}>
            {trouble() && (
              <Notice
                tone="warning"
                role="alert"
                action={
                  check.error && (
                    <Button
                      size="xs"
                      variant="default"
                      onClick={() => check.refetch()}
                    >
                      {t('common.tryAgain')}
                    </Button>
                  )
                }
              >
                {trouble()}
              </Notice>
            )}
            <ConfirmBar
              {...review}
              progress={isBusy && progressLine}
              isChecked={check.isSuccess && !check.isFetching}
              isSaving={save.isPending}
              onConfirm={() => save.mutate()}
            />
          </div>
        </>
      )}
    </>
  );
}
