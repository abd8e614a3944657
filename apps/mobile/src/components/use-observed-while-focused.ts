import { useFocusEffect } from 'expo-router';
import { autorun, untracked } from 'mobx';
import { useCallback, useState } from 'react';
import { useAppContext } from '../app-context.ts';
import type { Stores } from '../storage/load-stores.ts';

/**
 * Observes `select` only while the screen is focused, so that a list below Studio does not render on each keystroke.
 * `select` must be a stable function.
 */
export function useObservedWhileFocused<Value>(select: (stores: Stores) => Value): Value {
  const { stores } = useAppContext();
  const [value, setValue] = useState(() => untracked(() => select(stores)));
  useFocusEffect(useCallback(() => autorun(() => setValue(select(stores))), [select, stores]));
  return value;
}
