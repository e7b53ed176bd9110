import { TIGHT_SCALE } from '../../themes/metrics';
import { Text } from '../text/Text';

interface ButtonWarningProps {
  children: string;
}

/** Goes above a button. It stays small: in a footer, with the keyboard up, it must leave room for the form. */
export function ButtonWarning({
  children,
}: ButtonWarningProps): React.JSX.Element {
  return (
    <Text
      role="status"
      variant="label"
      color="warning"
      maxFontSizeMultiplier={TIGHT_SCALE}
      centered
    >
      {children}
    </Text>
  );
}
