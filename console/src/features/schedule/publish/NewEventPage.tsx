import { Page } from '../../../components/layout/Page';
import { Trail } from '../Trail';
import { useT } from './locale';
import { blankPlan } from './plan';
import { PlanForm } from './PlanForm';

export function NewEventPage(): React.JSX.Element {
  const t = useT();
  return (
    <Page title={t('title')} parent={<Trail />}>
      <PlanForm start={blankPlan} />
    </Page>
  );
}
