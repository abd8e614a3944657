import { autorun } from 'mobx';
import type { Dependencies } from './dependencies.ts';
import { verifyTransactions } from './purchase-plus.ts';

async function verifyUnfinishedTransactions(dependencies: Dependencies): Promise<void> {
  // An unreachable store keeps its transactions for the next attempt.
  const transactions = await dependencies.services.purchases.listUnfinished().catch(() => null);
  if (transactions) {
    await verifyTransactions(dependencies, transactions);
  }
}

/**
 * Verifies renewals and approved purchases as they arrive, and unfinished transactions at start-up, sign-in,
 * foreground and reconnect. Returns the function that stops it.
 */
export function watchPurchases(dependencies: Dependencies): () => void {
  const { session, deviceStatus } = dependencies.stores;
  const unsubscribe = dependencies.services.purchases.subscribe((transaction) => {
    if (session.token !== null) {
      void verifyTransactions(dependencies, [transaction]);
    }
  });
  const stopRetrying = autorun(() => {
    if (session.token !== null && deviceStatus.isOnline && deviceStatus.isForeground) {
      void verifyUnfinishedTransactions(dependencies);
    }
  });
  return () => {
    unsubscribe();
    stopRetrying();
  };
}
