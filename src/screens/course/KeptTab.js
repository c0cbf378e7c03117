import { use, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SkiaContext } from '../../components/robot/SkiaLayer';

/** A tab's page. It mounts when first shown, then stays laid out behind the others, so the pupil finds it as it was. */
export function KeptTab({ isShown, children }) {
  const skia = use(SkiaContext);
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  return (
    wasShown && (
      <View aria-hidden={!isShown} collapsable={false} style={[StyleSheet.absoluteFill, !isShown && styles.behind]}>
        <SkiaContext value={isShown ? skia : null}>{children}</SkiaContext>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  behind: Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0, pointerEvents: 'none' } }),
});
