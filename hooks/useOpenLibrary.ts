import { useNavigation } from '@react-navigation/native';

export const useOpenLibrary = () => {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
};
