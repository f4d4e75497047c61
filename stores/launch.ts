import { createStore } from 'zustand/vanilla';

import { NewerDatabaseError } from '@/data/migrations';
import { applyLanguage } from '@/i18n/applyLanguage';
import { openServices, type Services } from '@/services';
import type { ServiceContext } from '@/services/context';
import type { Adapters } from '@/types/adapters';

import { createStores } from './index';

export type LaunchState =
  | { status: 'opening' }
  | { status: 'ready'; services: Services; context: ServiceContext }
  | { status: 'failed'; problem: 'newerDatabase' | 'unreadableDatabase'; retry(): void };

export type LaunchStore = ReturnType<typeof launch>;

/** Opens the services at once and outside React, since the system may start us with no screen. */
export function launch(adapters: Adapters) {
  const state = createStore<LaunchState>(() => ({ status: 'opening' }));
  const stores = createStores();
  const followLanguage = () => applyLanguage(stores.settings.getState().language);
  followLanguage();
  stores.settings.subscribe(followLanguage);
  adapters.device.onForeground(followLanguage);

  async function open(): Promise<void> {
    state.setState({ status: 'opening' }, true);
    try {
      const { context, ...services } = await openServices(adapters, stores);
      state.setState({ status: 'ready', services, context }, true);
    } catch (error) {
      console.warn(error);
      const problem = error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase';
      state.setState({ status: 'failed', problem, retry: () => void open() }, true);
    }
  }

  void open();
  return state;
}
