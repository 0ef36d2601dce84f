import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { FindingNotice } from '@/components/FindingNotice';
import { Spread } from '@/components/layout';
import type { Place } from '@/services/advice/finding-table';
import { confirmMasses } from '@/services/masses/edits';
import { editBuild } from '@/stores/rockets/thunks';
import { useAppDispatch, useVerdict } from '../hooks';

interface Props {
  rocketId: string;
  place: Place;
  onWeighWhole: () => void;
}

export function Findings({ rocketId, place, onWeighWhole }: Props): ReactElement[] {
  const dispatch = useAppDispatch();
  const { findings } = useVerdict(rocketId);
  return findings
    .filter(({ places }) => places.includes(place))
    .map((finding) => (
      <FindingNotice key={finding.kind} finding={finding}>
        {finding.remedies && (
          <Spread>
            {finding.remedies.includes('weigh') && (
              <Button icon="scale" label="Weigh the whole rocket" onPress={onWeighWhole} />
            )}
            {finding.remedies.includes('confirm') && (
              <Button
                label="The masses are right"
                onPress={() => dispatch(editBuild(rocketId, confirmMasses))}
              />
            )}
          </Spread>
        )}
      </FindingNotice>
    ));
}
