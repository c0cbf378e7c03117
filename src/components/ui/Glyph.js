import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { afterPaint } from '../../services/frames';

let hasPainted = false;

/** A decorative icon. The app's first frame only holds its place: the icon font could not be there yet. */
export const Glyph = memo(function Glyph({ name, size = 22, color }) {
  const [isDrawn, setDrawn] = useState(hasPainted);
  useEffect(() => (isDrawn ? undefined : afterPaint(() => setDrawn((hasPainted = true)))), [isDrawn]);
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      {isDrawn && <Ionicons name={name} size={size} color={color} />}
    </View>
  );
});
