// The types of metro.unused.js, which Metro loads as plain JavaScript.
export const HARMLESS_USES: RegExp[];

export function isUnused(
  context: { originModulePath: string; dev: boolean },
  moduleName: string,
  onPhone: boolean
): boolean;
