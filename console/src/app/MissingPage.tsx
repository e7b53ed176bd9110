import { MissingState } from '../components/feedback/MissingState';
import { Page } from '../components/layout/Page';
import { useT } from './locale';

export function MissingPage(): React.JSX.Element {
  const t = useT();
  return (
    <Page title={t('missing')}>
      <MissingState />
    </Page>
  );
}
