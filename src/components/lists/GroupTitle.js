import { StyleSheet } from 'react-native';
import { Words } from '../ui/Words';

export function GroupTitle({ children }) {
  return (
    <Words level={2} size="bar" style={styles.title}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, marginHorizontal: 4 },
});
