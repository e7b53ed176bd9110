import { type ReactNode, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  type TextScaling,
  TextScalingContext,
} from '../../../src/themes/text-scaling';
import { useWorld } from '../world';

const SCALE = 2;

function LargeText({ style, ...props }: TextProps): React.JSX.Element {
  const scale = Math.min(SCALE, props.maxFontSizeMultiplier || SCALE);
  const { fontSize = 14, lineHeight } = StyleSheet.flatten(style);
  const enlarged = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return <Text {...props} style={[style, enlarged]} />;
}

const LARGE: TextScaling = { Text: LargeText, scale: SCALE };

interface TextSizeProps {
  children: ReactNode;
}

/** A phone's text size setting, which react-native-web lacks. */
export function TextSize({ children }: TextSizeProps): React.JSX.Element {
  const usual = use(TextScalingContext);
  return (
    <TextScalingContext value={useWorld().largeText ? LARGE : usual}>
      {children}
    </TextScalingContext>
  );
}
