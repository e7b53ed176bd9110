import type { TalentDocument } from '@callmark/contract';
import Award from 'lucide-react-native/icons/award';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import type { Glyph } from '../../components/text/Icon';

export const TYPE_ICONS: Record<TalentDocument['type'], Glyph> = {
  id: IdCard,
  right_to_work: BriefcaseBusiness,
  certification: Award,
  other: FileText,
};
