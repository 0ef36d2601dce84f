/** Each is shown where a beginner first meets its term. */
export const MEANINGS = {
  cg: 'The CG (center of gravity) is where the rocket balances.',
  cp: 'The CP (center of pressure) is where the air pushes on it.',
  caliber:
    'A caliber (cal) is one body diameter. To fly straight, the CG must be at least one caliber ahead of the CP.',
  limit:
    'The balance limit is that point, or the CP in a breeze if that is further forward. In a breeze, taken as 5° of attack, the air pushes on the tube too.',
  cnAlpha: 'CNα is how hard a part pushes back when the rocket turns.',
  cd: 'Cd (drag coefficient) says how hard the air brakes a shape: the lower, the higher it flies.',
};

export const NOT_MODELLED =
  'Stages, clusters, pods, tube fins and sets of fewer than three fins are not modelled.';
