import classes from './Initials.module.css';

function initialsOf(name: string): string {
  const letters = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [];
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

interface InitialsProps {
  name: string;
  size?: number;
}

/** A person's disc. It is grey for everyone, since colour means status here. */
export function Initials({
  name,
  size = 28,
}: InitialsProps): React.JSX.Element {
  return (
    <span
      className={classes.disc}
      style={{ fontSize: size }}
      data-initials={initialsOf(name)}
      aria-hidden
    />
  );
}
