import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the editor onto the Challenges tab. LeaveGuard saves first. */
export function useReturnToChallenges() {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Challenges' });
}
