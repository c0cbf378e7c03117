import { StyleSheet, View } from 'react-native';
import { FlowLine } from '../../../components/maths/FlowLine';
import { SideScroll } from '../../../components/ui/SideScroll';
import { Words } from '../../../components/ui/Words';
import { parseSpans } from '../../../domain/text/markup';
import { useTextScale } from '../../../hooks/useTextScale';
import { palette, tints } from '../../../styles/theme';

const NARROWEST = 250;

const Heading = ({ text }) => <FlowLine spans={parseSpans(text)} size="small" centred />;

/** `between` go in the spans of the axis, and `atRoots` where these meet. */
function Row({ label, between, atRoots, style }) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.label}>
        <Heading text={label} />
      </View>
      {between.flatMap((content, index) => [
        <View key={`span${index}`} style={styles.span}>
          {content}
        </View>,
        index < atRoots.length && (
          <View key={`root${index}`} style={styles.root}>
            {atRoots[index]}
          </View>
        ),
      ])}
    </View>
  );
}

/** Each of `rows` is `{ label, signs, zeros }`: its sign around each of the `roots`, and whether it is zero there. */
export function SignTable({ letter, roots, rows }) {
  const width = NARROWEST * useTextScale();
  const ends = rows[0].signs.map((_, index) => (
    <View key={index} style={styles.ends}>
      <View>{index === 0 && <Heading text="$-\infty$" />}</View>
      <View>{index === roots.length && <Heading text="$+\infty$" />}</View>
    </View>
  ));
  return (
    <SideScroll contentContainerStyle={styles.room}>
      <View style={[styles.table, { width }]}>
        <Row
          label={letter}
          between={ends}
          atRoots={roots.map((root) => (
            <Heading key={root} text={root} />
          ))}
          style={styles.heading}
        />
        {rows.map(({ label, signs, zeros }) => (
          <Row
            key={label}
            label={label}
            between={signs.map((sign, index) => (
              <Words key={index} bold centred size="heading">
                {sign > 0 ? '+' : '−'}
              </Words>
            ))}
            atRoots={zeros.map((isZero, index) => (
              <View key={index} style={styles.crossing}>
                <View style={styles.upright} />
                {isZero && (
                  <Words bold size="heading">
                    0
                  </Words>
                )}
              </View>
            ))}
          />
        ))}
      </View>
    </SideScroll>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  table: { flexGrow: 1, borderWidth: 1, borderBottomWidth: 0, borderColor: palette.teal },
  row: { flexDirection: 'row', minHeight: 40, borderBottomWidth: 1, borderColor: palette.teal },
  heading: { backgroundColor: tints.teal.ground },
  label: { width: '28%', justifyContent: 'center', paddingVertical: 4, borderRightWidth: 1, borderColor: palette.teal },
  span: { flex: 1, justifyContent: 'center' },
  root: { flex: 1, justifyContent: 'center' },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: 2 },
  crossing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  upright: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.outline },
});
