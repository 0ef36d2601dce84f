import Axe from '@axe-core/playwright';

export async function seriousViolations(page) {
  const { violations } = await new Axe({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
}
