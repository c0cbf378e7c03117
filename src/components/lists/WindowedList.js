import { LegendList } from '@legendapp/list/react-native';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, GUTTER } from '../../styles/theme';

// How far beyond the screen rows are mounted. More would take the densest lessons past 600 views.
const AHEAD = 130;
const FILL = { flex: 1 };

// In a browser the list is a plain element, not a ScrollView.
const scrollerProps = Platform.select({
  web: (testID) => ({ 'data-testid': testID }),
  default: (testID) => ({ testID, keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' }),
});

/** A long column that mounts only the rows near the screen. It takes LegendList's props. */
export function WindowedList({ testID, ...props }) {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const side = GUTTER + Math.max(0, width - column.maxWidth) / 2;
  return (
    <LegendList
      recycleItems={false}
      drawDistance={AHEAD}
      style={FILL}
      contentContainerStyle={{ paddingLeft: side, paddingRight: side, paddingBottom: 24 + bottom }}
      {...scrollerProps(testID)}
      {...props}
    />
  );
}
