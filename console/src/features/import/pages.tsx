import { Page } from '../../components/layout/Page';

export function ImportPeoplePage(): React.JSX.Element {
  return <Page title="Import people" />;
}

export function ImportShiftsPage(): React.JSX.Element {
  return <Page title="Import shifts" />;
}
