import { action, makeObservable, observable } from 'mobx';

/** Not persisted: the app store keeps every unfinished transaction. */
export class PurchaseStore {
  /** The user has paid, and the server has given no verdict on the receipt yet. */
  hasUnverifiedPurchase = false;

  constructor() {
    makeObservable(this, { hasUnverifiedPurchase: observable, setHasUnverifiedPurchase: action });
  }

  setHasUnverifiedPurchase(hasUnverifiedPurchase: boolean): void {
    this.hasUnverifiedPurchase = hasUnverifiedPurchase;
  }
}
