import { useState } from 'react';
import { Image, Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { palette, wrappingRow } from '../../styles/theme';
import { ActionButton } from '../ui/ActionButton';
import { FootBar } from '../ui/FootBar';
import { Words } from '../ui/Words';
import { useZoom } from './useZoom';

const LARGEST_FIT = 2.5;

/** The text alternative is spoken and not shown: it may hold the very reading that a question asks for. */
export function FigureZoom({ figure, onClose }) {
  const { top } = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const fit = Math.min(frame.width / figure.width, frame.height / figure.height, LARGEST_FIT);
  const picture = { width: figure.width * fit, height: figure.height * fit };
  const { zoom, gesture, toggle } = useZoom(picture, frame);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  const words = strings.figure;
  return (
    <Modal aria-label={words.title} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.sheet, { paddingTop: top }]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
            <View style={[styles.picture, { transform }]}>
              <Image accessible aria-label={figure.alt} source={figure.image} style={picture} />
            </View>
          </View>
        </GestureDetector>
        <FootBar>
          <Words centred size="small" color={palette.muted}>
            {words.howTo}
          </Words>
          <View style={wrappingRow}>
            <ActionButton
              variant="outlined"
              label={zoom.scale > 1 ? words.zoomOut : words.zoomIn}
              onPress={toggle}
              grows
            />
            <ActionButton label={strings.close} icon="close" onPress={onClose} grows />
          </View>
        </FootBar>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: palette.white },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
});
