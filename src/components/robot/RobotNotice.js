import { StyleSheet, View } from 'react-native';
import { Words } from '../ui/Words';
import { RobotSays } from './RobotSays';

/** Théo fills a screen that has nothing else to show, and says what to do next. `children` are the ways on. */
export function RobotNotice({ mood = 'greeting', title, message, children }) {
  return (
    <View style={styles.notice}>
      <RobotSays centred mood={mood}>
        <Words level={2} centred size="heading">
          {title}
        </Words>
        <Words centred>{message}</Words>
      </RobotSays>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 16, paddingTop: 24 },
});
