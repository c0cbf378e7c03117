import { useNavigation } from '@react-navigation/native';
import { IconAction } from '../../components/ui/IconAction';
import { strings } from '../../strings';

export function SearchAction({ gradeCode, color }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Search', gradeCode && { gradeCode });
  return <IconAction icon="search" color={color} label={strings.search.title} onPress={open} />;
}
