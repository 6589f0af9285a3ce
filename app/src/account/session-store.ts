import type { Session, User } from '@golf/core';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { SessionStorage } from '../services/services';

/** The signed-in session. It is cached on the device, so that the app opens offline. */
export class SessionStore {
  session: Session | null = null;
  isLoaded = false;
  /** True when the session ended because the server refused its token. */
  wasTokenRefused = false;

  constructor(private readonly storage: SessionStorage) {
    makeObservable(this, { session: observableRef, isLoaded: observable, wasTokenRefused: observable });
  }

  async loadSession(): Promise<void> {
    try {
      const json = await this.storage.loadSession();
      if (json) runInAction(() => (this.session = JSON.parse(json) as Session));
    } finally {
      runInAction(() => (this.isLoaded = true));
    }
  }

  async saveSession(session: Session): Promise<void> {
    runInAction(() => (this.session = session));
    await this.storage.saveSession(JSON.stringify(session));
  }

  /** Ignores a late answer that belongs to another account. */
  async updateUser(user: User): Promise<void> {
    if (this.session?.user.id === user.id) await this.saveSession({ token: this.session.token, user });
  }

  /** Ends the session of `token`, if it is still the current one. The account's local store is kept. */
  async endSession(token: string, reason: 'signedOut' | 'tokenRefused'): Promise<void> {
    if (this.session?.token !== token) return;
    runInAction(() => {
      this.session = null;
      this.wasTokenRefused = reason === 'tokenRefused';
    });
    await this.storage.clearSession();
  }
}
