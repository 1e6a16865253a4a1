function createPromiseWithResolvers<Value>(): PromiseWithResolvers<Value> {
  const resolvers: Partial<PromiseWithResolvers<Value>> = {};
  resolvers.promise = new Promise<Value>((resolve, reject) => {
    resolvers.resolve = resolve;
    resolvers.reject = reject;
  });
  return resolvers as PromiseWithResolvers<Value>;
}

/** Installs the globals that pdf.js assumes. Call it once, before pdf.js is evaluated. */
export function installPdfjsPolyfills(): void {
  // Node 20 does not implement Promise.withResolvers.
  Promise.withResolvers ??= createPromiseWithResolvers;

  // pdf.js passes `options = null`. Expo's polyfill throws on it inside the message channel,
  // which leaves every pdf.js promise pending.
  const cloneValue = globalThis.structuredClone;
  globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);
}
