import type { Old } from '../old-records';

export const rocketTablesOf = ({ rockets, components, weighIns }: Old): Old => ({
  rockets,
  components,
  weighIns,
});
