import { createContext, useContext } from 'react';

/** Returns a context and a hook that reads it. The hook throws outside a provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${contextName} is read outside its provider.`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
