import { type Ref, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

interface ReturnKey extends Pick<
  TextInputProps,
  'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> {
  ref: Ref<TextInput>;
}

/** Props by which each field's return key moves to the next, and the last one's submits. */
export function useReturnKeys<Name extends string>(
  order: readonly Name[],
  submit: () => unknown,
): (name: Name) => ReturnKey {
  const inputs = useRef<Partial<Record<Name, TextInput | null>>>({});
  return name => {
    const next = order[order.indexOf(name) + 1];
    return {
      ref(input) {
        inputs.current[name] = input;
      },
      enterKeyHint: next ? 'next' : 'go',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (next ? inputs.current[next]?.focus() : submit()),
    };
  };
}
