import { Image, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { column, GUTTER, palette } from '../../styles/theme';
import { ActionButton } from '../ui/ActionButton';
import { SideScroll } from '../ui/SideScroll';

/** The text alternative is spoken and not shown: it may hold the very reading that a question asks for. */
export function FigureZoom({ figure, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const scale = Math.min(Math.max((screen.width - 2 * GUTTER) / figure.width, 1.8), 2.5);
  return (
    <Modal aria-label={strings.figure.title} onRequestClose={onClose}>
      <View style={[styles.sheet, { paddingTop: top + GUTTER, paddingBottom: bottom + GUTTER }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.centre}>
          <SideScroll style={styles.picture}>
            <Image
              accessible
              aria-label={figure.alt}
              source={figure.image}
              style={{ width: figure.width * scale, height: figure.height * scale }}
            />
          </SideScroll>
        </ScrollView>
        <ActionButton label={strings.close} icon="close" onPress={onClose} style={column} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, gap: GUTTER, paddingHorizontal: GUTTER, backgroundColor: palette.white },
  centre: { flexGrow: 1, justifyContent: 'center', gap: GUTTER },
  picture: { alignSelf: 'center', flexShrink: 0 },
});
