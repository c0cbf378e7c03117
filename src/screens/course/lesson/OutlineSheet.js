import { StyleSheet, View } from 'react-native';
import { LinkRow } from '../../../components/lists/LinkRow';
import { Pill } from '../../../components/ui/Pill';
import { Sheet } from '../../../components/ui/Sheet';
import { Words } from '../../../components/ui/Words';
import { useSectionStates } from '../../../hooks/useSectionStates';
import { strings } from '../../../strings';
import { sectionLooks } from '../../../styles/looks';
import { palette, wrappingRow } from '../../../styles/theme';

const STATE_LOOKS = { review: { tint: 'orange', icon: 'refresh' }, known: { tint: 'green', icon: 'checkmark' } };
const pillOf = (state) => STATE_LOOKS[state] && <Pill {...STATE_LOOKS[state]} label={strings.lesson.states[state]} />;

export function OutlineSheet({ sections, current, onPick, onClose }) {
  const stateOf = useSectionStates(current.chapterId);
  const words = strings.lesson;
  return (
    <Sheet title={words.outline} onClose={onClose}>
      {sections.map((section, index) => (
        <LinkRow
          key={section.id}
          {...sectionLooks[section.kind]}
          title={`${index + 1}. ${section.title}`}
          onPress={() => onPick(section.id)}
          style={[styles.entry, section === current && styles.current]}
        >
          <View style={wrappingRow}>
            <Words size="small" color={palette.muted}>
              {section === current ? words.youAreHere : words.kinds[section.kind]}
            </Words>
            {pillOf(stateOf(section.id))}
          </View>
        </LinkRow>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { padding: 4, borderWidth: 2, borderColor: palette.white, boxShadow: 'none' },
  current: { borderColor: palette.teal },
});
