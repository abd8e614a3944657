import { action, makeObservable, observable } from 'mobx';
import type { Services } from '../platform/services.ts';

export class DeviceStatusStore {
  isOnline = true;
  isForeground = true;

  constructor() {
    makeObservable(this, { isOnline: observable, isForeground: observable });
  }

  /** Returns the function that unsubscribes. */
  subscribe({ network, appLifecycle }: Pick<Services, 'network' | 'appLifecycle'>): () => void {
    const unsubscribeNetwork = network.subscribe(action((isOnline) => (this.isOnline = isOnline)));
    const unsubscribeLifecycle = appLifecycle.subscribe(action((isForeground) => (this.isForeground = isForeground)));
    return () => {
      unsubscribeNetwork();
      unsubscribeLifecycle();
    };
  }
}
