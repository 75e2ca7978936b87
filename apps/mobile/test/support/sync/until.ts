/** Resolves once the condition holds, looking again whenever the store (a session or workspace) changes. */
export function until(store, condition) {
  return new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(check);
    function check() {
      if (!condition()) return;
      unsubscribe();
      resolve();
    }
    check();
  });
}
