import { LegendList } from '@legendapp/list/react-native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, GUTTER } from '../../styles/theme';

const FILL = { flex: 1 };

/** A long column that mounts only the rows near the screen. It takes LegendList's props. */
export function WindowedList(props) {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const side = GUTTER + Math.max(0, width - column.maxWidth) / 2;
  return (
    <LegendList
      recycleItems={false}
      style={FILL}
      contentContainerStyle={{ paddingLeft: side, paddingRight: side, paddingBottom: 24 + bottom }}
      {...props}
    />
  );
}
