/** Compares by code unit. `localeCompare` is far slower and differs between devices. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
