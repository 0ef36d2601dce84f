import { withFields, type Old } from '../old-records';

export const migrateMounts = (old: Old): Old => ({
  ...old,
  rockets: withFields(old.rockets, () => ({ guideHeightMm: null })),
});
