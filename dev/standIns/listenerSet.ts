import type {Unsubscribe} from '../../src/services/subscription';

export interface ListenerSet<Listener> {
  addListener(listener: Listener): Unsubscribe;
  /** Returns a copy, so a listener can unsubscribe during an iteration. */
  getListeners(): Listener[];
}

export function createListenerSet<Listener>(): ListenerSet<Listener> {
  const listeners = new Set<Listener>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getListeners: () => [...listeners],
  };
}
