import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Goes back once the record that a screen was showing is deleted. It answers
 * with the record as last seen, so that the screen stays whole while it slides away.
 */
export function useLeaveWhenGone<Shown>(
  record: Shown | undefined,
): Shown | undefined {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [last, setLast] = useState(record);
  if (record && record !== last) {
    setLast(record);
  }
  const gone = Boolean(last && !record);
  useEffect(() => {
    if (gone && focused) {
      navigation.goBack();
    }
  }, [gone, focused, navigation]);
  return record ?? last;
}
