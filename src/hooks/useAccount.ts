import { createContext, use, type Context } from 'react';
import type { Account } from '../services/session/account';

export const AccountContext: Context<Account | null> = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount requires an AccountContext provider.');
  }
  return account;
}
