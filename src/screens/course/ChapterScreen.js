import { StyleSheet, View } from 'react-native';
import { MathsSource } from '../../components/maths/MathsSource';
import { ScreenChrome } from '../../components/ui/ScreenChrome';
import { ScrollingColumn } from '../../components/ui/ScrollingColumn';
import { Segments } from '../../components/ui/Segments';
import { findChapter } from '../../content/catalogue';
import { useChapter } from '../../hooks/useChapter';
import { strings } from '../../strings';
import { MissingScreen } from '../MissingScreen';
import { WaitingScreen } from '../WaitingScreen';
import { ChapterActions } from './ChapterActions';
import { ExercisesTab } from './ExercisesTab';
import { FavouriteStar } from './FavouriteStar';
import { KeptTab } from './KeptTab';
import { LessonTab } from './lesson/LessonTab';
import { QuizTab } from './QuizTab';
import { useScrollToItem } from './useScrollToItem';

const TABS = Object.entries(strings.chapter.tabs).map(([value, label]) => ({ value, label }));

/** `params.item` is the id of a section or an exercise to scroll to. */
export function ChapterScreen({ route, navigation }) {
  const { chapterId, item } = route.params;
  const tab = TABS.find(({ value }) => value === route.params.tab)?.value ?? 'lesson';
  const content = useChapter(chapterId);
  const place = useScrollToItem(item);
  const chapter = findChapter(chapterId);
  if (chapter?.id !== chapterId) return <MissingScreen />;

  const [practiceQuiz, chapterQuiz] = content?.quizzes ?? [];
  const openTab = (next) => navigation.setParams({ tab: next, item: undefined });
  const scrollingTab = (name, page, scrollRef) => (
    <KeptTab isShown={tab === name}>
      <ScrollingColumn scrollRef={scrollRef}>
        <ChapterActions chapter={chapter} />
        {page}
      </ScrollingColumn>
    </KeptTab>
  );

  return (
    <ScreenChrome
      title={chapter.title}
      action={<FavouriteStar targetType="chapter" targetId={chapterId} name={chapter.title} />}
      pinned={<Segments label={strings.chapter.parts} options={TABS} value={tab} onChange={openTab} />}
    >
      {content ? (
        <MathsSource key={chapterId} value={content.maths}>
          <View style={styles.tabs}>
            <KeptTab isShown={tab === 'lesson'}>
              <LessonTab content={content} targetId={item} />
            </KeptTab>
            {scrollingTab(
              'exercises',
              <ExercisesTab content={content} place={place} onDone={() => openTab('quizzes')} />,
              place.scrollRef,
            )}
            {scrollingTab('quizzes', <QuizTab quiz={practiceQuiz} />)}
            {scrollingTab('test', <QuizTab quiz={chapterQuiz} />)}
          </View>
        </MathsSource>
      ) : (
        <WaitingScreen />
      )}
    </ScreenChrome>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
});
