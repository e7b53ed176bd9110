import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export function Screen({
  header,
  ...body
}: ScreenFrameProps & ScreenBodyProps): React.JSX.Element {
  return (
    <ScreenFrame header={header}>
      <ScreenBody {...body} />
    </ScreenFrame>
  );
}
