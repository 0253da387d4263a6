// Small counting helpers.

export function binomial(n: number, k: number): number {
  if (k < 0 || k > n) return 0;
  let ways = 1;
  for (let i = 1; i <= Math.min(k, n - k); i += 1) ways = (ways * (n - i + 1)) / i;
  return ways;
}

export function range(from: number, to: number): number[] {
  return Array.from({ length: Math.max(0, to - from + 1) }, (_, i) => from + i);
}

export function sumOf<T>(items: readonly T[], value: (item: T) => number): number {
  return items.reduce((total, item) => total + value(item), 0);
}

/** Up to this length, searching a list is quicker than building a set of it. */
const SHORT_LIST = 16;

export function hasDuplicates(values: readonly unknown[]): boolean {
  if (values.length <= SHORT_LIST) return values.some((value, at) => values.indexOf(value) < at);
  return new Set(values).size !== values.length;
}
