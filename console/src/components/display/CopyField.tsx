import { Button, Group, Textarea } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import { useT } from '../locale';

const MONOSPACE = {
  input: {
    fontFamily: 'var(--mantine-font-family-monospace)',
    wordBreak: 'break-all',
  },
} as const;

interface CopyFieldProps {
  label: string;
  value: string;
}

/** A key, a code or a link for the reader to take elsewhere. */
export function CopyField({ label, value }: CopyFieldProps): React.JSX.Element {
  const t = useT();
  const { copy, copied } = useClipboard();
  return (
    <Group gap="xs" align="flex-end" wrap="nowrap">
      <Textarea
        readOnly
        minRows={1}
        flex={1}
        label={label}
        value={value}
        styles={MONOSPACE}
        onFocus={event => event.target.select()}
      />
      <Button
        variant="default"
        mb={1}
        leftSection={copied ? <Check /> : <Copy />}
        onClick={() => copy(value)}
      >
        {t(copied ? 'copied' : 'copy')}
      </Button>
    </Group>
  );
}
