/** `100 → 200`, or the value alone when it does not change. */
export function formatChange(before: string, after: string): string {
  return before === after ? after : `${before}\u00A0→ ${after}`;
}
