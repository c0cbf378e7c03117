import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { column, GUTTER, palette, radius, row } from '../../styles/theme';
import { IconAction } from './IconAction';
import { Touch } from './Touch';
import { Words } from './Words';

/** A page laid over the foot of the screen, as tall as it needs. A tap above it closes it too. */
export function Sheet({ title, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.veil, { paddingTop: top }]}>
        <View style={styles.sheet}>
          <View style={styles.head}>
            <Words level={2} size="heading" style={styles.fill}>
              {title}
            </Words>
            <IconAction icon="close" label={strings.close} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}>
            {children}
          </ScrollView>
        </View>
        <Touch aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: { flex: 1, flexDirection: 'column-reverse', backgroundColor: palette.veil },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.home,
    borderTopRightRadius: radius.home,
    backgroundColor: palette.white,
  },
  head: { ...row, padding: 4, paddingLeft: 16 },
  fill: { flex: 1 },
  content: { paddingHorizontal: GUTTER },
});
