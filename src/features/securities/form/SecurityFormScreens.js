import { useLocalSearchParams } from 'expo-router';

import { usePosition } from '@/store/hooks';

import { NotFoundScreen } from '../../common/NotFoundScreen';
import { SecurityForm } from './SecurityForm';

export function NewSecurityScreen() {
  return <SecurityForm />;
}

export function EditSecurityScreen() {
  const position = usePosition(useLocalSearchParams().securityId);
  return position ? <SecurityForm position={position} /> : <NotFoundScreen subject="security" />;
}
