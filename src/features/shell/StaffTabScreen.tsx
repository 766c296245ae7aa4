import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/Button';
import { Screen, type ScreenProps } from '@/components/Screen';

export function StaffTabScreen(props: ScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen
      {...props}
      isTab
      headerAction={
        <IconButton icon="menu" size={28} label="Menu" onPress={() => navigation.navigate('StaffMenu')} />
      }
    />
  );
}
