// Skia's native view cannot run here. This records what would be painted, and can be made to fail.
import { View } from 'react-native';

export const skiaState = { isBroken: false };

const handle = () => new Proxy({}, { get: () => () => {} });

export const Skia = { Path: { MakeFromSVGString: handle }, Paint: handle, Color: (name) => name };

export function createPicture(draw) {
  if (skiaState.isBroken) throw new Error('Skia failed');
  let paths = 0;
  draw(new Proxy({}, { get: (_, call) => () => (paths += Number(call === 'drawPath')) }));
  return paths;
}

export const Canvas = View;

export const Picture = ({ picture }) => <View testID="skia-picture" paths={picture} />;
