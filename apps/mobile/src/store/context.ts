import { createContext, useContext, type Context } from 'react';
import type { Platform } from '../platform';
import type { Services } from '../services';
import type { AppStore } from './appStore';
import type { IdentityStores } from './identityStores';
import type { LinkStore } from './linkStore';

export const PlatformContext = createContext<Platform | null>(null);
export const AppStoreContext = createContext<AppStore | null>(null);
export const LinkStoreContext = createContext<LinkStore | null>(null);
export const IdentityStoresContext = createContext<IdentityStores | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`Missing provider: context=${name}`);
  return value;
}

export function useIdentityStores(): IdentityStores {
  return useRequiredContext(IdentityStoresContext, 'IdentityStoresContext');
}

/** For building stores inside src/store. Screens use a store instead. */
export function useServices(): Services {
  return useIdentityStores().services;
}
