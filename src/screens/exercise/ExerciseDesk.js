import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Words } from '../../components/ui/Words';
import { fieldOf } from '../../domain/answers/field';
import {
  helped,
  isClosed,
  isSuccess,
  nudged,
  questionOf,
  revealed,
  withPick,
  withText,
} from '../../domain/answers/work';
import { strings } from '../../strings';
import { exerciseStrings as words } from '../../strings/exercise';
import { palette, radius, tints } from '../../styles/theme';
import { FavouriteStar } from '../course/FavouriteStar';
import { PartFoot } from './PartFoot';
import { PartHelp } from './PartHelp';
import { PartOptions } from './PartOptions';
import { PartPicker } from './PartPicker';
import { PartRemark } from './PartRemark';
import { useKeepInView } from './useKeepInView';
import { useOutcomes } from './useOutcomes';
import { useWorks } from './useWorks';

/** One exercise, a part at a time. `wayOn` is the button that follows its last part. */
export function ExerciseDesk({ exercise, title, hadHint, wayOn }) {
  const { id, chapterId, parts } = exercise;
  const navigation = useNavigation();
  const outcomes = useOutcomes(exercise);
  const [works, setWork] = useWorks(exercise, hadHint);
  // A pupil who resumes goes through what is left; one who had finished, through it all.
  const [isDue] = useState(() => outcomes.map((outcome) => !isSuccess(outcome) || outcomes.every(isSuccess)));
  const [index, setIndex] = useState(isDue.indexOf(true));
  const [isTyping, setTyping] = useState(false);
  const [part, work] = [parts[index], works[index]];
  const field = useMemo(() => part.expected && fieldOf(part.expected), [part]);
  const question = questionOf(exercise, part);

  const [questionView, remarkView] = [useRef(null), useRef(null)];
  const resting = work.stage !== 'asked' ? remarkView : index > 0 ? questionView : null;
  const page = useKeepInView(
    isTyping ? questionView : resting,
    work.stage === 'judged' ? work.judgement : index + work.stage,
  );

  const onWork = (next) => setWork(index, next);
  const openPart = useLatestCallback((next) => {
    setTyping(false);
    setIndex(next);
  });

  const open = [...parts.keys()].filter((at) => isDue[at] && !isClosed(works[at]));
  const following = open.find((at) => at > index) ?? open[0];
  const next = following === undefined ? wayOn : { label: words.nextPart, onPress: () => openPart(following) };

  const ask = useLatestCallback((help) => {
    setTyping(false);
    onWork({ nudge: nudged, method: helped, reveal: revealed }[help](work, outcomes[index]));
    if (help === 'method') navigation.push('Chapter', { chapterId, item: part.sectionId });
  });
  // The verdict is drawn first.
  const isOver = useDeferredValue(isClosed(work));
  const shownOutcomes = useDeferredValue(outcomes);

  return (
    <ScreenFrame
      {...page}
      title={title}
      action={<FavouriteStar targetType="exercise" targetId={id} name={title} />}
      footer={
        <PartFoot
          key={part.id}
          {...{ part, work, onWork, next, isTyping }}
          options={field?.options}
          onTyping={setTyping}
        />
      }
    >
      {parts.length > 1 && <PartPicker parts={parts} outcomes={shownOutcomes} current={index} onPick={openPart} />}
      <Panel>
        <Words size="small" color={palette.muted}>
          {strings.calculator(exercise.calculator)}
        </Words>
        <Markup text={exercise.statement} />
        {exercise.imageAsset && <Figure name={exercise.imageAsset} />}
      </Panel>
      <View ref={questionView} collapsable={false} testID="part-question" style={styles.asked}>
        {question !== '' && (
          <View style={styles.question}>
            <Markup text={question} />
          </View>
        )}
        {part.options && (
          <PartOptions part={part} work={work} onPick={(option) => onWork(withPick(work, part, option))} />
        )}
      </View>
      <View ref={remarkView} collapsable={false} style={styles.asked}>
        <PartRemark
          part={part}
          work={work}
          kind={field?.kind}
          endsExercise={following === undefined && outcomes.every(isSuccess)}
          onRewrite={(text) => {
            onWork(withText(work, text));
            setTyping(true);
          }}
        />
        <PartHelp isOver={isOver} canReveal={!part.criteria} answerKeyUrl={exercise.answerKeyUrl} onAsk={ask} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  asked: { gap: 8 },
  question: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderLeftWidth: 4,
    borderColor: palette.teal,
    borderRadius: radius.control,
    backgroundColor: tints.teal.ground,
  },
});
