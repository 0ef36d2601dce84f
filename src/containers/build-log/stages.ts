import { optionsOf } from '@/components/fields/Choice';
import { STAGES } from '@/services/records';

export const STAGE_OPTIONS = [{ value: null, label: 'None' }, ...optionsOf(STAGES)];
