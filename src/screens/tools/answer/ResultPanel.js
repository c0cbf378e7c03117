import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../../components/ui/Panel';
import { Words } from '../../../components/ui/Words';
import { announce } from '../../../services/announce';
import { toolStrings } from '../../../strings/tools';
import { GUTTER, palette, tints } from '../../../styles/theme';
import { LiveMarkup } from '../LiveMarkup';

const LONGEST_LARGE_FIGURE = 14;

export const ResultPanel = memo(function ResultPanel({ rows }) {
  useEffect(() => announce(toolStrings.result), [rows]);
  return (
    <Panel testID="result" role="region" aria-label={toolStrings.result} style={styles.panel}>
      {rows.map(({ label, text, figure, isMinor, verdict, detail }) =>
        verdict ? (
          <Words
            key={verdict}
            bold
            size={rows.length > 2 ? 'body' : 'heading'}
            color={palette.white}
            style={styles.verdict}
          >
            {toolStrings.verdicts[verdict](detail)}
          </Words>
        ) : (
          <View key={label} style={styles.row}>
            <Words bold size="small" color={tints.teal.ground}>
              {toolStrings.labels[label]}
            </Words>
            {figure ? (
              <Words
                bold
                size={figure.length > LONGEST_LARGE_FIGURE ? 'bar' : isMinor ? 'heading' : 'display'}
                color={palette.white}
              >
                {figure}
              </Words>
            ) : (
              <LiveMarkup text={text} size="heading" color={palette.white} />
            )}
          </View>
        ),
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, marginBottom: GUTTER, backgroundColor: palette.teal },
  row: { flexGrow: 1, maxWidth: '100%', gap: 4 },
  verdict: { width: '100%' },
});
