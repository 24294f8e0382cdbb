/** A JSON value in `localStorage`, which the panel, the app's frame and tests share. */
export interface SharedState<Value> {
  key: string;
  read(): Value;
  write(value: Value): void;
  /** Calls `listener` when another window writes the value. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createSharedState<Value>(name: string, defaultValue: Value): SharedState<Value> {
  const key = `lupini.preview.${name}`;

  return {
    key,
    read() {
      const json = localStorage.getItem(key);
      return json === null ? defaultValue : JSON.parse(json);
    },
    write: value => localStorage.setItem(key, JSON.stringify(value)),
    subscribe(listener) {
      function handleStorageEvent(event: StorageEvent): void {
        if (event.key === key) {
          listener();
        }
      }
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
