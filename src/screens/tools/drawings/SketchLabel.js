import { Text } from 'react-native-svg';
import { faces, palette } from '../../../styles/theme';

/** Words in a sketch, centred in height on `y`. */
export function SketchLabel({ x, y, anchor = 'middle', color = palette.ink, size = 16, children }) {
  return (
    <Text x={x} y={y + size / 3} textAnchor={anchor} fill={color} fontFamily={faces.bold} fontSize={size}>
      {children}
    </Text>
  );
}
