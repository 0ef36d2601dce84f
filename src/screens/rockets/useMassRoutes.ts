import { useNavigation } from '@react-navigation/native';
import type { MassRoutes } from '@/src/containers/components/mass-routes';
import type { ScreenProps } from '../routes';

export function useMassRoutes(rocketId: string): MassRoutes {
  const navigation = useNavigation<ScreenProps<'Rocket'>['navigation']>();
  return {
    onWeigh: (componentId) => navigation.navigate('WeighIn', { rocketId, componentId }),
    onListParts: () => navigation.navigate('Parts', { rocketId }),
  };
}
