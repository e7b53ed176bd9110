import { Page } from '../../components/layout/Page';
import { useCommonT } from '../../lib/i18n';

export function TimesheetsPage(): React.JSX.Element {
  const t = useCommonT();
  return <Page title={t('common.pages.timesheets')} />;
}
