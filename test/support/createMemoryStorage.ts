export const createMemoryStorage = (values = new Map<string, string>()) => ({
  values,
  getItem: async (key) => values.get(key) ?? null,
  getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
  setItem: async (key, value) => void values.set(key, value),
  setItems: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
  removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
  listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
  listEntries: async (prefix) => [...values].filter(([key]) => key.startsWith(prefix))
});
