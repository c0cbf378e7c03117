import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/ui/Glyph';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { exerciseStrings as words } from '../../strings/exercise';
import { palette, radius, row, tints, wrappingRow } from '../../styles/theme';
import { STANDING_LOOKS } from './StandingPill';

export const PartPicker = memo(function PartPicker({ parts, outcomes, current, onPick }) {
  return (
    <View role="tablist" aria-label={words.parts} style={styles.parts}>
      {parts.map(({ id, letter }, index) => {
        const name = letter ? id : id.slice(1);
        const { icon, tint = 'grey' } = STANDING_LOOKS[outcomes[index]] ?? {};
        const { ground, ink, edge } = tints[tint];
        return (
          <Touch
            key={id}
            role="tab"
            aria-selected={index === current}
            aria-label={[words.part(name), words.standings[outcomes[index]]].filter(Boolean).join(', ')}
            onPress={() => onPick(index)}
            style={[styles.part, { backgroundColor: ground, borderColor: index === current ? palette.teal : edge }]}
          >
            <Words bold color={ink}>
              {name}
            </Words>
            {icon && <Glyph name={icon} size={18} color={ink} />}
          </Touch>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  parts: { ...wrappingRow, gap: 4 },
  part: {
    ...row,
    gap: 2,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
