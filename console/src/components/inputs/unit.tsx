import { Text, type TextInputProps } from '@mantine/core';

/** Props that show a unit at the end of any input. */
export function unitSection(
  unit: string,
): Pick<
  TextInputProps,
  'rightSection' | 'rightSectionWidth' | 'rightSectionPointerEvents'
> {
  return {
    rightSection: (
      <Text span size="sm" c="dimmed" ml="auto" pr="sm">
        {unit}
      </Text>
    ),
    rightSectionWidth: 20 + 8 * unit.length,
    rightSectionPointerEvents: 'none',
  };
}
