import { Page } from '../../components/layout/Page';
import { useCommonT } from '../../lib/i18n';

export function ToDoPage(): React.JSX.Element {
  const t = useCommonT();
  return <Page title={t('common.pages.toDo')} />;
}
