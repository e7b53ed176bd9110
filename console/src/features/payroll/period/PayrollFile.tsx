import { adpFileName, type PeriodTotals } from '@callmark/contract';
import {
  Box,
  Button,
  Checkbox,
  Group,
  SegmentedControl,
  Text,
  TextInput,
} from '@mantine/core';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { api, call } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { useDownload } from '../../../lib/download';
import { useLanguage } from '../../../lib/i18n';
import { useFaults } from '../../../lib/problems';
import classes from '../Payroll.module.css';
import { useT } from './locale';
import { useRemembered } from './usual-period';

const LAYOUTS = ['standard', 'lines', 'brightpay', 'adp', 'gusto'] as const;

interface FileChoices {
  layout: (typeof LAYOUTS)[number];
  comma: boolean;
  companyCode: string;
  hourlyRate: string;
}

interface PayrollFileProps {
  /** The file holds its pending payments or, if there are none, its paid ones. */
  period: PeriodTotals;
  isNextStep: boolean;
  onDownloaded: () => void;
  /** The step after it, beside its button. */
  children: ReactNode;
}

export function PayrollFile({
  period: { periodStart, periodEnd, currency, pending },
  isNextStep,
  onDownloaded,
  children,
}: PayrollFileProps): React.JSX.Element {
  const t = useT();
  const faultsIn = useFaults();
  const download = useDownload();
  const [faults, setFaults] = useState<Record<string, string>>({});
  const [choices, remember] = useRemembered<FileChoices>('file', {
    layout: 'standard',
    comma: useLanguage() === 'es',
    companyCode: '',
    hourlyRate: '',
  });
  const { layout, comma, companyCode, hourlyRate } = choices;
  const isForPackage = layout !== 'standard' && layout !== 'lines';
  const layoutName = t(`file.layouts.${layout}`);

  function choose(changes: Partial<FileChoices>): void {
    setFaults({});
    remember({ ...choices, ...changes });
  }

  function start(): void {
    const query = {
      periodStart,
      currency,
      from: periodEnd,
      to: periodEnd,
      status: pending.count > 0 ? 'pending' : 'paid',
      decimal: comma && !isForPackage ? 'comma' : 'point',
      layout: layout === 'lines' ? undefined : layout,
      companyCode: layout === 'adp' ? companyCode : undefined,
      hourlyRate: (layout === 'gusto' && hourlyRate.trim()) || undefined,
    } as const;
    const found = faultsIn(api.exportPayroll.query, query);
    setFaults(found);
    if (Object.keys(found).length > 0) {
      return;
    }
    const name =
      layout === 'adp'
        ? adpFileName(companyCode.trim().toUpperCase())
        : `${t('file.name')} ${periodStart} ${periodEnd} ${currency} ${layoutName}.csv`;
    download.start(name, async () => {
      const file = await call(
        layout === 'lines' ? api.exportPayments : api.exportPayroll,
        { query },
      );
      onDownloaded();
      return file;
    });
  }

  return (
    <>
      <Group gap="sm">
        <SegmentedControl<FileChoices['layout']>
          className={classes.choices}
          aria-label={t('file.layout')}
          data={LAYOUTS.map(value => ({
            value,
            label: t(`file.layouts.${value}`),
          }))}
          value={layout}
          onChange={value => choose({ layout: value })}
        />
        {!isForPackage && (
          <Checkbox
            label={t('file.comma')}
            checked={comma}
            onChange={({ target }) => choose({ comma: target.checked })}
          />
        )}
      </Group>
      {layout === 'adp' && (
        <TextInput
          maw={240}
          autoComplete="off"
          label={t('file.companyCode')}
          error={faults.companyCode}
          value={companyCode}
          onChange={({ target }) => choose({ companyCode: target.value })}
        />
      )}
      {layout === 'gusto' && (
        <DecimalInput
          maw={240}
          unit={currency}
          label={t('file.hourlyRate')}
          placeholder={t('common.optional')}
          error={faults.hourlyRate}
          value={hourlyRate}
          onChange={({ target }) => choose({ hourlyRate: target.value })}
        />
      )}
      <Group gap="sm">
        <Box flex={isForPackage ? '1 1 480px' : '1 1 240px'}>
          {isForPackage ? (
            <Notice tone="info" title={t('file.untried', { name: layoutName })}>
              {t(`file.about.${layout}`)}
            </Notice>
          ) : (
            <Text size="xs" c="dimmed">
              {t(`file.about.${layout}`)}
            </Text>
          )}
        </Box>
        <Group gap="xs" ml="auto">
          <Button
            variant={isNextStep ? 'filled' : 'default'}
            leftSection={<Download />}
            loading={download.isPending}
            onClick={start}
          >
            {t('file.download')}
          </Button>
          {children}
        </Group>
      </Group>
    </>
  );
}
