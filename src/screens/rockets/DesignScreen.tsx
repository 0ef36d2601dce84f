import type { ReactElement } from 'react';
import { DesignEditor } from '@/src/containers/design/DesignEditor';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function DesignScreen({ navigation }: ScreenProps<'Design'>): ReactElement {
  return <DesignEditor rocketId={useOpenRocketId()} onSaved={() => navigation.replace('Stability')} />;
}
