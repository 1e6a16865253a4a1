/** Joins `facts` with a middle dot, omitting those that are `false`, nullish or empty. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
