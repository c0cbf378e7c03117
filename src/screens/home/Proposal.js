import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { Words } from '../../components/ui/Words';
import { findChapter } from '../../content/catalogue';
import { findSection, memoryOf, outlineOf } from '../../content/questions';
import { nextThing, pointsWonOn } from '../../domain/tutor/nextThing';
import { reviewOf } from '../../domain/tutor/review';
import { useFrontProgress } from '../../hooks/useFrontProgress';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useToday } from '../../hooks/useToday';
import { tutorStrings } from '../../strings/tutor';
import { Latecomer } from './Latecomer';

const TABS = { exercise: 'exercises', practice: 'quizzes', chapterQuiz: 'test' };

/** In Théo's bubble: what was won today, and the one thing to do next. With nothing to propose, he says `children`. */
export function Proposal({ children }) {
  const navigation = useNavigation();
  const start = useStartQuiz();
  const state = useFrontProgress((whole) => whole);
  const today = useToday();
  const memory = memoryOf(state);
  const won = pointsWonOn(today, memory);
  const proposal = nextThing({ state, memory, outlineOf, today });

  function draw({ kind, chapterId, sectionIds = [], questionIds, exerciseId }) {
    const { says, label } = tutorStrings.proposals[kind];
    const titles = sectionIds.map((id) => findSection(id).title);
    const open = () =>
      navigation.navigate('Chapter', { chapterId, tab: TABS[kind], item: exerciseId ?? sectionIds[0] });
    return (
      <>
        <Words centred>{says(findChapter(chapterId).title, titles)}</Words>
        <Latecomer style={styles.action}>
          <ActionButton
            label={label(titles.length)}
            onPress={questionIds ? () => start(reviewOf(questionIds)) : open}
          />
        </Latecomer>
      </>
    );
  }

  return (
    <>
      {won.length > 0 && (
        <Words bold centred>
          {tutorStrings.won(won.length, differenceInCalendarDays(won[0].dueAt, today))}
        </Words>
      )}
      {proposal ? draw(proposal) : children}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: 10 },
});
