import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FootBar } from '../../../components/ui/FootBar';
import { strings } from '../../../strings';
import { row } from '../../../styles/theme';
import { EssentialsSheet } from './EssentialsSheet';
import { OutlineSheet } from './OutlineSheet';

/** Under the lesson, wherever the pupil is in it: the ways to its outline and to its essentials. */
export function LessonBar({ content: { chapter, sections }, section, onGoTo }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const words = strings.lesson;

  function goTo(id) {
    close();
    onGoTo(id);
  }

  const opener = (name, icon, label) => (
    <ActionButton
      size="small"
      variant="soft"
      {...{ icon, label }}
      onPress={() => setSheet(name)}
      style={styles.opener}
    />
  );

  return (
    <>
      <FootBar style={styles.bar}>
        {opener('outline', 'list', words.outlineAt(sections.indexOf(section) + 1, sections.length))}
        {opener('essentials', 'bulb-outline', words.essentials)}
      </FootBar>
      {sheet === 'outline' && <OutlineSheet sections={sections} current={section} onPick={goTo} onClose={close} />}
      {sheet === 'essentials' && <EssentialsSheet essentials={chapter.essentials} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { ...row, alignItems: 'stretch', paddingVertical: 4 },
  opener: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});
