export function createMemoryStorage(initial = {}) {
  const storage = {
    values: new Map(Object.entries(initial).map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)])),
    /** Writes beyond this many reject, as on a full disk or after a kill. */
    writesLeft: Number.POSITIVE_INFINITY,
    readsFail: false,
    /** Calls for a key that this matches never settle. */
    hangsOn: null,
    reads: [],
    writeCount: 0,

    async getItem(key) {
      await reach(key);
      if (storage.readsFail) throw new Error('Could not read');
      storage.reads.push(key);
      return storage.values.get(key) ?? null;
    },
    setItem: (key, value) => write(key, () => storage.values.set(key, value)),
    removeItem: (key) => write(key, () => storage.values.delete(key)),
    async getAllKeys() {
      if (storage.readsFail) throw new Error('Could not read');
      return [...storage.values.keys()];
    },

    json: (name) => JSON.parse(storage.values.get(`scam-planner/${name}`) ?? 'null'),
    /** Every session or call that is stored, oldest first. */
    history(kind) {
      const newest = storage.json('history');
      const pages = Array.from({ length: newest?.pageCount ?? 0 }, (_, number) => storage.json(`history/${number}`));
      return [...pages, newest].flatMap((page) => page?.[kind] ?? []);
    },
    setAside: () => [...storage.values].filter(([key]) => key.includes('set-aside')).map(([, value]) => value),
  };

  const reach = (key) => (storage.hangsOn?.test(key) ? new Promise(() => {}) : Promise.resolve());

  async function write(key, apply) {
    await reach(key);
    if (storage.writesLeft-- <= 0) throw new Error('database or disk is full');
    storage.writeCount++;
    apply();
  }

  return storage;
}
