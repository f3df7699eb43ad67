import { use } from 'react';

/** Reads a context that has no default value, and throws outside its provider. */
export default function useRequiredContext(Context, providerName) {
  const value = use(Context);
  if (!value) throw new Error(`This hook must be called inside ${providerName}`);
  return value;
}
