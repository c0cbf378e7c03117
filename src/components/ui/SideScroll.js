import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Lets something that may be wider than the column scroll sideways, by finger or, when it overflows, by keyboard. */
export function SideScroll({ style, ...rest }) {
  const [room, setRoom] = useState(Infinity);
  const [width, setWidth] = useState(0);
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={width > room + 1 ? 0 : -1}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      onContentSizeChange={setWidth}
      style={[styles.scroll, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1, maxWidth: '100%' },
});
