import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { Pill } from '../../components/ui/Pill';
import { strings } from '../../strings';
import { radius, tints, wrappingRow } from '../../styles/theme';
import { ItemPanel } from './ItemPanel';
import { SiteButton } from './SiteButton';

const STAR_TINTS = { 1: 'green', 2: 'orange', 3: 'purple' };

export const ExercisePanel = memo(function ExercisePanel({ exercise, rank, isLive, onHint, onItemLayout }) {
  const [showsHint, setShowsHint] = useState(false);
  const [showsAnswer, setShowsAnswer] = useState(false);
  const { id, stars, statement, imageAsset, hint, answer } = exercise;

  function toggleHint() {
    setShowsHint(!showsHint);
    onHint(id);
  }

  const reveal = (label, icon, isOpen, onPress) => (
    <ActionButton
      size="small"
      variant={isOpen ? 'filled' : 'soft'}
      aria-expanded={isOpen}
      {...{ label, icon, onPress }}
      grows
    />
  );

  return (
    <ItemPanel
      id={id}
      targetType="exercise"
      title={strings.exercises.name(rank)}
      onItemLayout={onItemLayout}
      badges={
        <>
          <Pill tint={STAR_TINTS[stars]} label={`${'★'.repeat(stars)} ${strings.exercises.stars[stars]}`} />
          <Pill label={strings.calculator(exercise.calculator)} />
        </>
      }
    >
      <Markup text={statement} />
      {imageAsset && <Figure name={imageAsset} />}
      <View style={wrappingRow}>
        {reveal(strings.exercises.hint, 'bulb-outline', showsHint, toggleHint)}
        {reveal(strings.exercises.answer, 'eye-outline', showsAnswer, () => setShowsAnswer(!showsAnswer))}
      </View>
      {showsHint && (
        <RobotSays mood="thinking" from="explaining" title={strings.exercises.hintTitle} live={isLive}>
          <Markup text={hint} />
        </RobotSays>
      )}
      {showsAnswer && (
        <View style={styles.answer}>
          <Markup text={answer} />
        </View>
      )}
      <SiteButton path={exercise.answerKeyUrl} icon="open-outline" label={strings.website.answerKey} />
    </ItemPanel>
  );
});

const styles = StyleSheet.create({
  answer: { padding: 12, borderRadius: radius.control, backgroundColor: tints.green.ground },
});
