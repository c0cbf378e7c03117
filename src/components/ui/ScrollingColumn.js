import { useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, GUTTER } from '../../styles/theme';
import { FootBar } from './FootBar';

/** A page that scrolls over an optional `footer`. A new `pageKey` starts again at the top. Other props go to the ScrollView. */
export function ScrollingColumn({ footer, pageKey, scrollRef, ...scrollProps }) {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  useImperativeHandle(scrollRef, () => scroller.current, []);
  useEffect(() => () => scroller.current?.scrollTo({ y: 0, animated: false }), [pageKey]);
  return (
    <>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: 24 + (footer ? 0 : bottom) }]}
        {...scrollProps}
      />
      {footer && <FootBar>{footer}</FootBar>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: GUTTER, gap: GUTTER },
});
