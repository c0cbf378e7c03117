import { StyleSheet, View } from 'react-native';
import { Words } from '../../../components/ui/Words';
import { useGradualCount } from '../../../hooks/useGradualCount';
import { toolStrings } from '../../../strings/tools';
import { palette, tints } from '../../../styles/theme';

const BATCH = 25;

function groundOf(index, middle) {
  if (!middle.length) return tints.grey.ground;
  if (middle.includes(index)) return palette.amber;
  return index < middle[0] ? tints.blue.ground : tints.green.ground;
}

/** The values of a series. Those whose index is in `middle` stand out between the two halves. */
export function Series({ values, middle }) {
  // A long series lets the result show first.
  const count = BATCH * useGradualCount(Math.ceil(values.length / BATCH), values.length > BATCH ? 0 : 1);
  return (
    <View style={styles.series}>
      {values.slice(0, count).map((value, index) => {
        const isMiddle = middle.includes(index);
        return (
          <Words
            key={index}
            centred
            bold={isMiddle}
            size={values.length > BATCH ? 'small' : 'body'}
            {...(isMiddle && { role: 'img', 'aria-label': toolStrings.middleValue(value) })}
            style={[styles.value, { backgroundColor: groundOf(index, middle) }, isMiddle && styles.middle]}
          >
            {value}
          </Words>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  series: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 4 },
  value: {
    minWidth: 34,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 6,
    overflow: 'hidden',
  },
  middle: { borderWidth: 2, borderColor: palette.ink },
});
