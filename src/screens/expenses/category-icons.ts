import type { Expense } from '@callmark/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Glyph } from '../../components/text/Icon';

export const CATEGORY_ICONS: Record<Expense['category'], Glyph> = {
  travel: TrainFront,
  meals: Utensils,
  parking: SquareParking,
  other: ReceiptText,
};
