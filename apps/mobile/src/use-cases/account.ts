import type { Account, AccountUpdate } from '@social-story/core/api/account.ts';
import { QueryObserver } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY, fetchAccount, patchAccount } from '../api/account.ts';
import type { Dependencies } from './dependencies.ts';

/** Refreshes `session.account` now, on foreground and on reconnect. Returns the function that stops it. */
export function watchAccount({ api, queryClient, stores: { session } }: Dependencies): () => void {
  const observer = new QueryObserver(queryClient, {
    queryKey: ACCOUNT_QUERY_KEY,
    enabled: () => session.account !== null,
    queryFn: async ({ signal }) => {
      const account = await fetchAccount(api, signal);
      session.updateAccount(account);
      return account;
    },
  });
  return observer.subscribe(() => undefined);
}

export async function refreshAccount({ queryClient }: Dependencies): Promise<void> {
  // invalidateQueries would reuse a first fetch that is still in flight, and that may predate the change.
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}

/** Stores the account that a write returned. A fetch that is still in flight may predate it. */
export async function storeAccount({ queryClient, stores }: Dependencies, account: Account): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  stores.session.updateAccount(account);
}

export async function updateAccount(dependencies: Dependencies, update: AccountUpdate): Promise<void> {
  await storeAccount(dependencies, await patchAccount(dependencies.api, update));
}
