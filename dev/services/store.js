function createStore({ readValue, writeValue, removeValue, listKeys }) {
  return {
    get: async (key) => readValue(key) ?? null,
    set: async (key, text) => {
      writeValue(key, text);
    },
    remove: async (key) => {
      removeValue(key);
    },
    multiRemove: async (keys) => keys.forEach(removeValue),
    getAllKeys: async () => listKeys(),
  };
}

/** Creates a store that survives a reload. Browsers limit it to about 5 MB. */
export function createLocalStore() {
  return createStore({
    readValue: (key) => localStorage.getItem(key),
    writeValue: (key, text) => localStorage.setItem(key, text),
    removeValue: (key) => localStorage.removeItem(key),
    listKeys: () => Object.keys(localStorage),
  });
}

/** Creates a store that has no size limit and lasts until the page is reloaded. */
export function createMemoryStore() {
  const entries = new Map();
  return createStore({
    readValue: (key) => entries.get(key),
    writeValue: (key, text) => entries.set(key, text),
    removeValue: (key) => entries.delete(key),
    listKeys: () => [...entries.keys()],
  });
}
