import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Lets something that may be wider than the column scroll sideways, by finger or, when it overflows, by keyboard. */
export function SideScroll({ style, ...rest }) {
  const [overflows, setOverflows] = useState(false);
  const widths = useRef({ room: Infinity, content: 0 });
  function measured(name, width) {
    widths.current[name] = width;
    setOverflows(widths.current.content > widths.current.room + 1);
  }
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={overflows ? 0 : -1}
      onLayout={({ nativeEvent }) => measured('room', nativeEvent.layout.width)}
      onContentSizeChange={(width) => measured('content', width)}
      style={[styles.scroll, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1, maxWidth: '100%' },
});
