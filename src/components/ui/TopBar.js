import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings';
import { column, palette, TARGET } from '../../styles/theme';
import { IconAction } from './IconAction';
import { Words } from './Words';

export function TopBar({ title, action }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconAction icon="arrow-back" label={strings.back} onPress={() => navigation.goBack()} />
      <Words level={1} size="bar" centred style={styles.title}>
        {title}
      </Words>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    backgroundColor: palette.white,
  },
  title: { flex: 1 },
  action: { minWidth: TARGET, marginRight: 4 },
});
