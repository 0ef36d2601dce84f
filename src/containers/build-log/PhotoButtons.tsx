import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/buttons';
import { Spread } from '@/components/layout';
import type { PhotoTarget } from '@/stores/build-log/add-photo';
import { addPhotos } from '@/stores/build-log/photo-picking';
import { useAppDispatch } from '../hooks';
import { useIsImporting } from './ImportStatus';

/** The two ways to new photos, between whatever else belongs in their row. */
export function PhotoButtons({
  before,
  after,
  ...target
}: PhotoTarget & { before?: ReactNode; after?: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const isBusy = useIsImporting(target.rocketId);
  return (
    <Spread>
      {before}
      <Button
        icon="camera"
        label="Camera"
        disabled={isBusy}
        onPress={() => void dispatch(addPhotos(target, 'camera'))}
      />
      <Button
        icon="photos"
        label="Photos"
        disabled={isBusy}
        onPress={() => void dispatch(addPhotos(target, 'library'))}
      />
      {after}
    </Spread>
  );
}
