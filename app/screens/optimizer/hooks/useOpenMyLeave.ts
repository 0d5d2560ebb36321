import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes any stack screen and shows the My Leave tab. */
export function useOpenMyLeave(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'MyLeave' }, { pop: true });
}
