import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Markup } from '../../../components/maths/Markup';
import { MarkupBlock } from '../../../components/maths/MarkupBlock';
import { RobotSays } from '../../../components/robot/RobotSays';
import { NumberedStep } from '../../../components/ui/NumberedStep';
import { Pill } from '../../../components/ui/Pill';
import { strings } from '../../../strings';
import { sectionLooks } from '../../../styles/looks';
import { GUTTER, palette, radius } from '../../../styles/theme';
import { ItemHead } from '../ItemHead';
import { TryButton } from './TryButton';
import { UnfoldButtons } from './UnfoldButtons';

/** One `LessonRow`. The rows of a section join into one card, from its head to the robot's words. */
export const SectionRow = memo(function SectionRow({ row: { kind, section, block, rank }, isLive, onUnfold }) {
  const { id, title, steps, tutor } = section;
  const look = sectionLooks[section.kind];
  switch (kind) {
    case 'head':
      return (
        <View testID={id} style={styles.apart}>
          <ItemHead
            id={id}
            targetType="lesson_section"
            title={title}
            badges={<Pill {...look} label={strings.lesson.kinds[section.kind]} />}
            style={[styles.slice, styles.first]}
          />
        </View>
      );
    case 'block':
      return (
        <View lang="fr" style={styles.slice}>
          <MarkupBlock block={block} />
        </View>
      );
    case 'step':
      return (
        <View style={[styles.slice, styles.step]}>
          <NumberedStep number={rank} tint={look.tint}>
            <Markup text={steps[rank - 1]} />
          </NumberedStep>
        </View>
      );
    case 'unfold':
      return (
        <View style={[styles.slice, styles.last]}>
          <UnfoldButtons rank={rank} total={steps.length} onUnfold={(count) => onUnfold(id, count)} />
          <TryButton section={section} />
        </View>
      );
    default:
      return (
        <View style={[styles.slice, styles.last]}>
          <RobotSays mood={tutor.mood} title={strings.robot.titles[tutor.mood]} live={isLive}>
            <Markup text={tutor.text} />
          </RobotSays>
          <TryButton section={section} />
        </View>
      );
  }
});

const styles = StyleSheet.create({
  apart: { paddingTop: GUTTER },
  slice: {
    paddingHorizontal: 15,
    paddingBottom: 8,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  first: {
    paddingTop: 15,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  step: { paddingTop: 4 },
  last: {
    gap: 12,
    paddingTop: 4,
    paddingBottom: 15,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
});
