import { memo } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

/** A decorative icon. It holds its place while the icon font loads. */
export const Glyph = memo(function Glyph({ name, size = 22, color }) {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
});
