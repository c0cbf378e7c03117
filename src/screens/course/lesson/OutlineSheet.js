import { StyleSheet } from 'react-native';
import { LinkRow } from '../../../components/lists/LinkRow';
import { Sheet } from '../../../components/ui/Sheet';
import { strings } from '../../../strings';
import { sectionLooks } from '../../../styles/looks';
import { palette } from '../../../styles/theme';

export function OutlineSheet({ sections, current, onPick, onClose }) {
  const words = strings.lesson;
  return (
    <Sheet title={words.outline} onClose={onClose}>
      {sections.map((section, index) => (
        <LinkRow
          key={section.id}
          {...sectionLooks[section.kind]}
          title={`${index + 1}. ${section.title}`}
          detail={section === current ? words.youAreHere : words.kinds[section.kind]}
          onPress={() => onPick(section.id)}
          style={[styles.entry, section === current && styles.current]}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { padding: 4, borderWidth: 2, borderColor: palette.white, boxShadow: 'none' },
  current: { borderColor: palette.teal },
});
