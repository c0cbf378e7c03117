import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings';
import { column, palette, TARGET } from '../../styles/theme';
import { IconAction } from './IconAction';
import { Words } from './Words';

const BackAction = memo(function BackAction() {
  const navigation = useNavigation();
  return <IconAction icon="arrow-back" label={strings.back} onPress={() => navigation.goBack()} />;
});

export const TopBar = memo(function TopBar({ title, action }) {
  return (
    <View style={styles.bar}>
      <BackAction />
      <Words level={1} size="bar" centred style={styles.title}>
        {title}
      </Words>
      <View style={styles.action}>{action}</View>
    </View>
  );
});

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
