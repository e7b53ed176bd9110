import { DATE_ORDERS, type DateOrder } from '@callmark/contract';
import { Button, Select } from '@mantine/core';
import { FileSpreadsheet } from 'lucide-react';
import { TwoLines } from '../../../components/display/TwoLines';
import classes from '../import.module.css';
import { useT } from '../locale';
import type { Source } from '../send-sheet';
import type { Review } from '../use-import';

interface FileBarProps {
  source: Source;
  review?: Review;
  disabled: boolean;
  onDiscard: () => void;
}

const ENCODINGS = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1252', label: 'Windows-1252' },
  { value: 'windows-1250', label: 'Windows-1250' },
  { value: 'macintosh', label: 'Mac Roman' },
  { value: 'utf-16', label: 'UTF-16' },
];

function ReadingOptions({
  report,
  options,
  change,
  isPasted,
}: Review & Pick<Source, 'isPasted'>): React.JSX.Element {
  const t = useT();
  const isText = report.sheets.length === 0 && !isPasted;
  return (
    <>
      {report.sheets.length > 1 && (
        <Select
          className={classes.option}
          label={t('sheet')}
          data={report.sheets}
          value={options.sheet ?? report.sheet}
          onChange={sheet =>
            change({
              sheet: sheet ?? undefined,
              columns: {},
              constants: {},
              corrections: [],
              skipLines: [],
            })
          }
        />
      )}
      {isText && (
        <Select
          className={classes.option}
          label={t('encoding')}
          data={ENCODINGS}
          value={options.encoding ?? 'utf-8'}
          onChange={encoding => change({ encoding: encoding ?? undefined })}
        />
      )}
      {options.dateOrder && (
        <Select
          className={classes.option}
          label={t('dateOrder')}
          data={DATE_ORDERS.map(value => ({
            value,
            label: t(`orders.${value}`),
          }))}
          value={options.dateOrder}
          onChange={order => change({ dateOrder: order as DateOrder })}
        />
      )}
    </>
  );
}

/** The file, and how it is read. */
export function FileBar({
  source,
  review,
  disabled,
  onDiscard,
}: FileBarProps): React.JSX.Element {
  const t = useT();
  const count = review && review.report.rows + review.report.leftOut;
  return (
    <div className={classes.file} inert={disabled}>
      <div className={classes.fileName}>
        <FileSpreadsheet size={22} />
        <TwoLines detail={count ? t('rows', { count }) : undefined}>
          {source.name}
        </TwoLines>
      </div>
      {review && <ReadingOptions {...review} isPasted={source.isPasted} />}
      <Button variant="default" onClick={onDiscard}>
        {t('another')}
      </Button>
    </div>
  );
}
