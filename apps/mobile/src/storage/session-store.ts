import { accountSchema, type Account } from '@social-story/core/api/account.ts';
import type { Session } from '@social-story/core/api/auth.ts';
import { noop } from 'es-toolkit';
import { makeObservable, observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { Services } from '../platform/services.ts';
import { PersistedValue } from './persisted-value.ts';
import type { RecordStorage } from './record-storage.ts';

const TOKEN_KEY = 'session-token';
const PLAN_TTL_MS = 24 * 60 * 60 * 1000;

const cachedAccountSchema = z.object({ account: accountSchema, fetchedAt: z.iso.datetime() }).nullable();
type CachedAccount = z.infer<typeof cachedAccountSchema>;

/** The session token, and the account as the server last reported it. */
export class SessionStore {
  token: string | null = null;

  readonly #storage: RecordStorage;
  readonly #cachedAccount: PersistedValue<CachedAccount>;
  readonly #services: Pick<Services, 'secureStorage' | 'clock'>;

  constructor(storage: RecordStorage, services: Pick<Services, 'secureStorage' | 'clock'>) {
    this.#storage = storage;
    this.#cachedAccount = new PersistedValue(storage, 'account', cachedAccountSchema, null);
    this.#services = services;
    makeObservable(this, { token: observable });
  }

  async load(): Promise<void> {
    await this.#cachedAccount.load();
    // The iOS keychain survives an uninstall and the account record does not, so a token without one is stale.
    if (this.#cachedAccount.get()) {
      // An unreadable token is an expired session; it must not keep the stories from opening.
      const token = await this.#services.secureStorage.getItem(TOKEN_KEY).catch(() => null);
      runInAction(() => (this.token = token));
    }
  }

  /** Null while signed out, and after the session has expired. */
  get account(): Account | null {
    return this.token === null ? null : (this.#cachedAccount.get()?.account ?? null);
  }

  /** The account whose session ended without a sign-out. */
  get expiredAccount(): Account | null {
    return this.token === null ? (this.#cachedAccount.get()?.account ?? null) : null;
  }

  /** Plus is `unconfirmed` once the server has not reported it for 24 hours. */
  get plan(): Account['plan'] | 'unconfirmed' {
    const cachedAccount = this.#cachedAccount.get();
    if (this.token === null || cachedAccount?.account.plan !== 'plus') {
      return 'free';
    }
    const ageMs = this.#services.clock.now().getTime() - Date.parse(cachedAccount.fetchedAt);
    // ageMs is negative after the device's clock is set back.
    return Math.abs(ageMs) < PLAN_TTL_MS ? 'plus' : 'unconfirmed';
  }

  async startSession({ token, account }: Session): Promise<void> {
    if (account.id !== this.#cachedAccount.get()?.account.id) {
      // The token and the account are separate writes. A restart between them must not pair two different accounts.
      await this.endSession();
      await this.#storage.flushOrThrow();
    }
    await this.#services.secureStorage.setItem(TOKEN_KEY, token);
    runInAction(() => {
      this.token = token;
      this.#cacheAccount(account);
    });
  }

  /** Ignores a response that arrives after its session has ended. */
  updateAccount(account: Account): void {
    if (account.id === this.account?.id) {
      this.#cacheAccount(account);
    }
  }

  async expireSession(): Promise<void> {
    runInAction(() => (this.token = null));
    // A token that stays behind is rejected by the server, or ignored by `load` for lack of an account record.
    await this.#services.secureStorage.removeItem(TOKEN_KEY).catch(noop);
  }

  async endSession(): Promise<void> {
    this.#cachedAccount.set(null);
    await this.expireSession();
  }

  #cacheAccount(account: Account): void {
    this.#cachedAccount.set({ account, fetchedAt: this.#services.clock.now().toISOString() });
  }
}
