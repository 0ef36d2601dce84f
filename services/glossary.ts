/** Each is shown where a beginner first meets its term. */
export const MEANINGS = {
  cg: 'The CG (center of gravity) is where the rocket balances.',
  cp: 'The CP (center of pressure) is where the air pushes on it.',
  caliber:
    'A caliber (cal) is one body diameter. To fly straight, the CG must be at least one caliber ahead of the CP.',
  cd: 'Cd (drag coefficient) says how hard the air brakes a shape: the lower, the higher it flies.',
};

export const NOT_MODELLED =
  'Stages, clusters, pods, tube fins and sets of fewer than three fins are not modelled.';
