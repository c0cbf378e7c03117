import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '../../hooks/usePageTitle';
import { strings } from '../../strings';
import { column, GUTTER, palette } from '../../styles/theme';
import { TopBar } from './TopBar';

/**
 * Every screen past Home: the top bar, an optional `pinned` strip under it, a scrolling column, and an optional
 * `footer` that stays above the keyboard. A new `pageKey` starts again at the top. Other props go to the ScrollView.
 */
export function ScreenFrame({ title, action, pinned, footer, pageKey, scrollRef, children, ...scrollProps }) {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scroller = useRef(null);
  useImperativeHandle(scrollRef, () => scroller.current, []);
  useEffect(() => () => scroller.current?.scrollTo({ y: 0, animated: false }), [pageKey]);
  usePageTitle(`${title} · ${strings.appName}`, isFocused);

  return (
    <KeyboardAvoidingView behavior="padding" role={isFocused ? 'main' : undefined} style={styles.screen}>
      <View style={[styles.head, { paddingTop: top }]}>
        <TopBar title={title} action={action} />
        {pinned && <View style={styles.pinned}>{pinned}</View>}
      </View>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: 24 + (footer ? 0 : bottom) }]}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.foot, { paddingBottom: bottom }]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  head: { backgroundColor: palette.white, borderBottomWidth: 1, borderColor: palette.line },
  pinned: { ...column, paddingHorizontal: GUTTER, paddingBottom: 10, gap: 8 },
  content: { ...column, padding: GUTTER, gap: GUTTER },
  foot: { backgroundColor: palette.white, borderTopWidth: 1, borderColor: palette.line },
  footer: { ...column, paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
});
