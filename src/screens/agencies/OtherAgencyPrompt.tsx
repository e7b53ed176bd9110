import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Prompt } from '../../components/list-items/Prompt';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectOtherAgency } from '../../redux/selectors/agencies';
import { useOtherAgencyNews } from './useOtherAgencyNews';

/** Leads to the other agency, while something waits there. */
export function OtherAgencyPrompt(): React.JSX.Element | null {
  const { agencies } = useServices();
  const other = useAppSelector(selectOtherAgency);
  const news = useOtherAgencyNews();
  return other?.name && news.length > 0 ? (
    <Prompt
      icon={ArrowLeftRight}
      tone={other.standing === 'signed_in' ? 'muted' : 'warning'}
      title={other.name}
      message={news.join('\n')}
      onPress={agencies.showOther}
    />
  ) : null;
}
