import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { Pill } from '../../components/ui/Pill';
import { standingOf } from '../../domain/answers/work';
import { strings } from '../../strings';
import { exerciseStrings } from '../../strings/exercise';
import { wrappingRow } from '../../styles/theme';
import { paramsOfExercise } from '../exercise/paramsOfExercise';
import { StandingPill } from '../exercise/StandingPill';
import { useOutcomes } from '../exercise/useOutcomes';
import { ItemPanel } from './ItemPanel';
import { SiteButton } from './SiteButton';

const STAR_TINTS = { 1: 'green', 2: 'orange', 3: 'purple' };

export const ExercisePanel = memo(function ExercisePanel({ exercise, rank, isLive, onHint, onItemLayout }) {
  const [showsHint, setShowsHint] = useState(false);
  const [hadHint, setHadHint] = useState(false);
  const navigation = useNavigation();
  const standing = standingOf(useOutcomes(exercise));
  const { id, stars, statement, imageAsset, hint } = exercise;

  function toggleHint() {
    setShowsHint(!showsHint);
    setHadHint(true);
    onHint(id);
  }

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
          {standing && <StandingPill standing={standing} />}
        </>
      }
    >
      <Markup text={statement} />
      {imageAsset && <Figure name={imageAsset} />}
      <View style={wrappingRow}>
        <ActionButton
          grows
          size="small"
          variant="soft"
          aria-expanded={showsHint}
          icon={showsHint ? 'bulb' : 'bulb-outline'}
          label={strings.exercises.hint}
          onPress={toggleHint}
        />
        <ActionButton
          grows
          size="small"
          icon="pencil"
          label={exerciseStrings.resume[standing] ?? exerciseStrings.start}
          onPress={() => navigation.push('Exercise', paramsOfExercise(exercise, hadHint))}
        />
      </View>
      {showsHint && (
        <RobotSays mood="thinking" from="explaining" title={strings.exercises.hintTitle} live={isLive}>
          <Markup text={hint} />
        </RobotSays>
      )}
      <SiteButton path={exercise.answerKeyUrl} icon="open-outline" label={strings.website.answerKey} />
    </ItemPanel>
  );
});
