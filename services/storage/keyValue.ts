// What the storage layer needs of a device. Each call is atomic for one key, and throws on failure.
export interface KeyValue {
  get: (key: string) => Promise<string | null | undefined>;
  set: (key: string, value: string) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  keys: () => Promise<readonly string[]>;
}
