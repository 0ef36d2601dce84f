import type { ReactElement } from 'react';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { FINISHES } from '@/services/records';
import { useRocketField } from '../hooks';

export const Finish = ({ rocketId }: { rocketId: string }): ReactElement => (
  <Choice
    label="Finish"
    help="The fins’ thickness and edges are in Design."
    options={optionsOf(FINISHES)}
    {...useRocketField(rocketId, 'finish')}
  />
);
