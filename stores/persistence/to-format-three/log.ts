import type { Old } from '../old-records';

export const logTablesOf = ({ log, drafts }: Old): Old => ({ log, drafts });
