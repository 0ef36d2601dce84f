/** Ticks these; or unticks them, if all of them are ticked. */
export function toggled(selection: Iterable<string> | null, ids: readonly string[]): string[] {
  const next = new Set(selection);
  const areTicked = ids.every((id) => next.has(id));
  for (const id of ids) next[areTicked ? 'delete' : 'add'](id);
  return [...next];
}
