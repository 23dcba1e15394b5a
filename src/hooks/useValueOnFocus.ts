import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Account } from '../services/session/account';
import { useAccount } from './useAccount';

/** Reads a value that only other screens change. `readValue` must keep its identity. */
export function useValueOnFocus<Value>(readValue: (account: Account) => Value): Value {
  const account = useAccount();
  const [value, setValue] = useState(() => readValue(account));
  useFocusEffect(useCallback(() => setValue(readValue(account)), [account, readValue]));
  return value;
}
