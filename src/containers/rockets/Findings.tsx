import type { ReactElement } from 'react';
import { FindingNotice } from '@/components/FindingNotice';
import type { Place } from '@/services/advice/finding-row';
import { isShownAt } from '@/services/advice/finding-table';
import type { MassRoutes } from '../components/mass-routes';
import { ClearOverride, MassRemedies } from '../components/MassRemedies';
import { useVerdict } from '../hooks';
import { MotorRemedy } from '../motors/MotorRemedy';

interface Props extends MassRoutes {
  rocketId: string;
  place: Place;
}

export function Findings({ rocketId, place, ...routes }: Props): ReactElement[] {
  const { findings } = useVerdict(rocketId);
  return findings
    .filter((finding) => isShownAt(place, finding))
    .map((finding) => (
      <FindingNotice key={finding.kind} finding={finding}>
        {finding.remedies?.includes('weigh') && <MassRemedies rocketId={rocketId} {...routes} />}
        <MotorRemedy rocketId={rocketId} finding={finding} />
        {finding.kind === 'override-ended' && <ClearOverride rocketId={rocketId} label="Understood" />}
      </FindingNotice>
    ));
}
