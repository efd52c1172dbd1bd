/** Returns undefined if `facts` has no row with `label`. */
export function getFactValue(facts, label) {
  return facts.find((fact) => fact.label === label)?.value;
}
