// Remembers the results of a pure function whose arguments are plain data.
const MAX_RESULTS = 2000;

export function memoize<Args extends unknown[], Result>(
  compute: (...args: Args) => Result
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    const result = results.get(key) ?? compute(...args);
    if (results.size >= MAX_RESULTS) results.clear();
    results.set(key, result);
    return result;
  };
}
