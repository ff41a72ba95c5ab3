import type { Unsubscribe } from '../types/device.type';

type Listeners<Value> = {
  add: (listener: (value: Value) => unknown) => Unsubscribe;
  /** Settles when every listener has finished. False if there was none. */
  tell: (value: Value) => Promise<boolean>;
};

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    add: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: async value => {
      const told = [...listeners].map(listener => listener(value));
      return (await Promise.all(told)).length > 0;
    },
  };
}
