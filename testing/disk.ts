// A key-value store with Android's limits, which can fail, fill up, or stop after so many writes.
const MB = 2 ** 20;

export function fakeDisk({ entries = {}, capMb = 512 } = {}) {
  const values = new Map(Object.entries(entries));
  const size = (text = '') => Buffer.byteLength(text);
  const disk = {
    values,
    usedBytes: [...values.values()].reduce((sum, value) => sum + size(value), 0),
    capBytes: capMb * MB,
    writtenBytes: 0,
    readBytes: 0,
    writes: 0,
    /** Keys that match cannot be read. */
    unreadable: undefined,
    /** A connection for one run of the app. After `writesLeft` writes it never answers again. */
    connect(writesLeft = Infinity) {
      const answer =
        (work) =>
        async (...args) =>
          link.killed ? new Promise(() => undefined) : work(...args);
      const write = (work) =>
        answer((...args) => {
          link.killed = link.writesLeft-- <= 0;
          return answer(work)(...args).then(() => void (disk.writes += 1));
        });
      const link = {
        writesLeft,
        killed: false,
        keys: answer(() => [...values.keys()]),
        get: answer((key) => {
          if (disk.unreadable?.test(key)) throw new Error('disk I/O error');
          // Android takes an oversized value, and fails when it is read.
          if (size(values.get(key)) > 2 * MB)
            throw new Error('Row too big to fit into CursorWindow');
          disk.readBytes += size(values.get(key));
          return values.get(key) ?? null;
        }),
        set: write((key, value) => {
          const growth = size(value) - size(values.get(key));
          if (growth > 0 && disk.usedBytes + growth > disk.capBytes)
            throw new Error('database or disk is full');
          disk.usedBytes += growth;
          disk.writtenBytes += size(value);
          values.set(key, value);
        }),
        remove: write((keys) => {
          for (const key of keys) {
            disk.usedBytes -= size(values.get(key));
            values.delete(key);
          }
        }),
      };
      return link;
    },
  };
  return disk;
}
