import type { ReactElement } from 'react';
import { FindingNotice } from '@/components/FindingNotice';
import type { Place } from '@/services/advice/finding-row';
import { isShownAt } from '@/services/advice/finding-table';
import { MassRemedies } from '../components/MassRemedies';
import { useVerdict } from '../hooks';
import { LevelRemedy } from '../motors/LevelChoice';

interface Props {
  rocketId: string;
  place: Place;
  onWeighWhole: () => void;
}

export function Findings({ rocketId, place, onWeighWhole }: Props): ReactElement[] {
  const { findings } = useVerdict(rocketId);
  return findings
    .filter((finding) => isShownAt(place, finding))
    .map((finding) => (
      <FindingNotice key={finding.kind} finding={finding}>
        <MassRemedies rocketId={rocketId} finding={finding} onWeighWhole={onWeighWhole} />
        {finding.remedies?.includes('level') && <LevelRemedy rocketId={rocketId} />}
      </FindingNotice>
    ));
}
