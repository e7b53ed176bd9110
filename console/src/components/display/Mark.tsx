import mark from '../../../../assets/mark.svg';

export function Mark({ size }: { size: number }): React.JSX.Element {
  return <img src={mark} width={size} height={size} alt="Callmark" />;
}
