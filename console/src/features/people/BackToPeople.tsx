import { TextLink } from '../../components/display/links';
import { useCommonT } from '../../lib/i18n';

export function BackToPeople(): React.JSX.Element {
  return (
    <TextLink to="/people" activeOptions={{ exact: true }} lh="24px">
      {useCommonT()('common.pages.people')}
    </TextLink>
  );
}
