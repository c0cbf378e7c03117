import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { Words } from '../../components/ui/Words';
import { findChapter } from '../../content/catalogue';
import { markedItemsOf } from '../../content/questions';
import { isChapterQuiz, isRunning } from '../../domain/quiz/attempt';
import { useFrontProgress } from '../../hooks/useFrontProgress';
import { tutorStrings } from '../../strings/tutor';
import { Resume } from '../quiz/Resume';
import { Latecomer } from './Latecomer';

/**
 * The quizzes that were left running: the latest practice quiz, and every chapter quiz. One whose time runs out is
 * handed in, and says so until Home is left.
 */
export function OpenQuizzes() {
  const navigation = useNavigation();
  const [handedInIds, setHandedInIds] = useState([]);
  useEffect(() => navigation.addListener('blur', () => setHandedInIds([])), [navigation]);

  const attempts = useFrontProgress((state) => state.attempts);
  const open = attempts.filter((each) => (isRunning(each) || handedInIds.includes(each.id)) && markedItemsOf(each));
  const practice = open.findLast((attempt) => !isChapterQuiz(attempt));
  const words = tutorStrings.open;

  return open
    .filter((attempt) => isChapterQuiz(attempt) || attempt === practice)
    .map((attempt) => {
      const chapter = findChapter(attempt.quizId);
      return (
        <Latecomer key={attempt.id}>
          <Panel>
            <Words level={2} size="bar">
              {isRunning(attempt) ? words[attempt.kind].title : words.handedIn}
            </Words>
            <Words>{chapter.title}</Words>
            {isRunning(attempt) ? (
              <Resume attempt={attempt} onTimeUp={() => setHandedInIds((ids) => [...ids, attempt.id])} />
            ) : (
              <ActionButton
                label={words.seeMark}
                onPress={() => navigation.navigate('Quiz', { chapterId: chapter.id, attemptId: attempt.id })}
              />
            )}
          </Panel>
        </Latecomer>
      );
    });
}
