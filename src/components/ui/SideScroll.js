import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { strings } from '../../strings';
import { Words } from './Words';

// Formulas and tables end in a few blank pixels.
const MARGIN = 3;

/**
 * Lets something that may be wider than the column scroll sideways, by finger or by keyboard. A line under it says when
 * it does, since most scroll bars show only once they move.
 */
export function SideScroll({ style, color, ...rest }) {
  const [overflows, setOverflows] = useState(false);
  const widths = useRef({ room: Infinity, content: 0 });
  function measured(name, width) {
    widths.current[name] = width;
    setOverflows(widths.current.content > widths.current.room + MARGIN);
  }
  return (
    <>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={overflows ? 0 : -1}
        onLayout={({ nativeEvent }) => measured('room', nativeEvent.layout.width || Infinity)}
        onContentSizeChange={(width) => measured('content', width)}
        style={[styles.scroll, style]}
        {...rest}
      />
      {overflows && (
        <Words aria-hidden centred size="tiny" color={color} style={styles.hint}>
          {strings.slide}
        </Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1, maxWidth: '100%' },
  hint: { width: '100%' },
});
