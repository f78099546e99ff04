/** Calls `onChange(value)` whenever `select(state)` changes, and returns the unsubscribe function. */
export function watchSelector(store, select, onChange) {
  let lastValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === lastValue) return;
    lastValue = value;
    onChange(value);
  });
}
