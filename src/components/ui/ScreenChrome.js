import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { column, GUTTER, palette } from '../../styles/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { PageTitle } from './PageTitle';
import { holdFocus } from './strayTaps';
import { TopBar } from './TopBar';

/** Every screen past Home: the top bar, an optional `pinned` strip under it, then `children` down to the keyboard. */
export function ScreenChrome({ title, action, pinned, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <AboveKeyboard role="main" style={styles.screen} onMouseDown={holdFocus}>
      <PageTitle title={`${title} · ${strings.appName}`} />
      <View style={[styles.head, { paddingTop: top }]}>
        <TopBar title={title} action={action} />
        {pinned && <View style={styles.pinned}>{pinned}</View>}
      </View>
      {children}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  head: { backgroundColor: palette.white, borderBottomWidth: 1, borderColor: palette.line },
  pinned: { ...column, paddingHorizontal: GUTTER, paddingBottom: 10, gap: 8 },
});
