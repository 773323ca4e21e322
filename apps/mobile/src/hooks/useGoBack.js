import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the current screen. A repeated call closes no further screen. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
