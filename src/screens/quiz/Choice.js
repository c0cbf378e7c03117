import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Markup } from '../../components/maths/Markup';
import { useSpokenName } from '../../components/maths/useSpokenName';
import { Glyph } from '../../components/ui/Glyph';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { strings } from '../../strings';
import { palette, radius, row, tints } from '../../styles/theme';

const LOOKS = {
  open: { icon: 'ellipse-outline', ground: palette.white, ink: palette.outline, edge: palette.line },
  picked: { icon: 'radio-button-on', ground: tints.teal.ground, ink: palette.teal },
  right: { icon: 'checkmark-circle', ground: tints.green.ground, ink: palette.right, note: strings.quiz.rightChoice },
  wrong: { icon: 'close-circle', ground: tints.red.ground, ink: palette.wrong, note: strings.quiz.yourChoice },
};

/**
 * `state` is open, picked, right, wrong or folded. Without `onPick`, the choice is locked. One of many shows a tick
 * box, or its `rank`.
 */
export const Choice = memo(function Choice({ text, index, state, isPicked, isOneOfMany, rank, onAim, onPick }) {
  const name = useSpokenName(rank, text, LOOKS[state]?.note);
  if (state === 'folded') return null;
  const { icon, ground, ink, edge = ink, note } = LOOKS[state];
  return (
    <Touch
      role={isOneOfMany ? 'checkbox' : 'radio'}
      aria-label={name}
      aria-checked={isPicked}
      testID={`choice-${index}`}
      disabled={!onPick}
      onPressIn={() => onAim?.(index)}
      onPress={() => onPick(index)}
      style={[styles.choice, { backgroundColor: ground, borderColor: edge }]}
    >
      {rank ? (
        <Words bold centred color={ink} style={styles.rank}>
          {rank}
        </Words>
      ) : (
        <Glyph name={isOneOfMany ? (isPicked ? 'checkbox' : 'square-outline') : icon} color={ink} />
      )}
      <View style={styles.body}>
        <Markup text={text} />
        {note && (
          <Words bold size="tiny" color={ink}>
            {note}
          </Words>
        )}
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  choice: {
    ...row,
    minHeight: 54,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: radius.panel,
  },
  rank: { minWidth: 22 },
  body: { flex: 1 },
});
