import type { ReactElement } from 'react';
import { FindingNotice } from '@/components/FindingNotice';
import type { Place } from '@/services/advice/finding-row';
import { MassRemedies } from '../components/MassRemedies';
import { useVerdict } from '../hooks';

interface Props {
  rocketId: string;
  place: Place;
  onWeighWhole: () => void;
}

export function Findings({ rocketId, place, onWeighWhole }: Props): ReactElement[] {
  const { findings } = useVerdict(rocketId);
  return findings
    .filter(({ places }) => places.includes(place))
    .map((finding) => (
      <FindingNotice key={finding.kind} finding={finding}>
        <MassRemedies rocketId={rocketId} finding={finding} onWeighWhole={onWeighWhole} />
      </FindingNotice>
    ));
}
