import { MathsSource } from '../../components/maths/MathsSource';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Segments } from '../../components/ui/Segments';
import { findChapter } from '../../content/catalogue';
import { useChapter } from '../../hooks/useChapter';
import { strings } from '../../strings';
import { MissingScreen } from '../MissingScreen';
import { WaitingScreen } from '../WaitingScreen';
import { ChapterActions } from './ChapterActions';
import { ExercisesTab } from './ExercisesTab';
import { FavouriteStar } from './FavouriteStar';
import { LessonTab } from './LessonTab';
import { QuizTab } from './QuizTab';
import { useReadingPlace } from './useReadingPlace';

const TABS = Object.entries(strings.chapter.tabs).map(([value, label]) => ({ value, label }));

/** `params.item` is the id of a section or an exercise to scroll to. */
export function ChapterScreen({ route, navigation }) {
  const { chapterId, item } = route.params;
  const tab = TABS.find(({ value }) => value === route.params.tab)?.value ?? 'lesson';
  const content = useChapter(chapterId);
  const place = useReadingPlace(item, tab);
  const chapter = findChapter(chapterId);
  if (chapter?.id !== chapterId) return <MissingScreen />;

  const openTab = (next) => navigation.setParams({ tab: next, item: undefined });
  return (
    <ScreenFrame
      title={chapter.title}
      action={<FavouriteStar targetType="chapter" targetId={chapterId} name={chapter.title} />}
      pinned={<Segments label={strings.chapter.parts} options={TABS} value={tab} onChange={openTab} />}
      pageKey={tab}
      {...place.frameProps}
    >
      <ChapterActions chapter={chapter} />
      {content ? (
        <MathsSource value={content.maths}>
          {tab === 'lesson' && <LessonTab content={content} place={place} onDone={() => openTab('exercises')} />}
          {tab === 'exercises' && <ExercisesTab content={content} place={place} onDone={() => openTab('quizzes')} />}
          {tab === 'quizzes' && <QuizTab quiz={content.quizzes[0]} />}
          {tab === 'test' && <QuizTab quiz={content.quizzes[1]} />}
        </MathsSource>
      ) : (
        <WaitingScreen />
      )}
    </ScreenFrame>
  );
}
