import type { RootStackParamList } from '@/types/navigation';
import { type RouteProp, useRoute } from '@react-navigation/native';

export const useRouteParams = <Name extends keyof RootStackParamList>() =>
  useRoute<RouteProp<RootStackParamList, Name>>().params as RootStackParamList[Name];
