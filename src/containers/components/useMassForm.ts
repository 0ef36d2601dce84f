import { useState } from 'react';
import type { Build, BuildEdit } from '@/services/masses/build';
import { editBuild } from '@/stores/rockets/thunks';
import { useAppDispatch, useBuild } from '../hooks';

/**
 * The build for a form that lists its history, and so must follow corrections made on top of it.
 * It stops following once saved, or the preview would add "+200" again while the screen slides away.
 */
export function useMassForm(rocketId: string): { build: Build; saving: (edit: BuildEdit) => () => void } {
  const dispatch = useAppDispatch();
  const stored = useBuild(rocketId);
  const [beforeSaving, setBeforeSaving] = useState<Build>();
  return {
    build: beforeSaving ?? stored,
    saving: (edit) => () => {
      setBeforeSaving(stored);
      dispatch(editBuild(rocketId, edit));
    },
  };
}
