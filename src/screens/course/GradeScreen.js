import { Fragment } from 'react';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { Panel } from '../../components/ui/Panel';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Words } from '../../components/ui/Words';
import { findGrade, THEMES } from '../../config/course';
import { chaptersOfGrade } from '../../content/catalogue';
import { chapterIdsOf } from '../../content/chapterIds';
import { useProgress } from '../../context/ProgressContext';
import { completedCount } from '../../domain/progress/selectors';
import { useGradualCount } from '../../hooks/useGradualCount';
import { strings } from '../../strings';
import { MissingScreen } from '../MissingScreen';
import { SearchAction } from '../search/SearchAction';
import { ChapterRow } from './ChapterRow';
import { LessonRehearsal } from './lesson/LessonRehearsal';

const ROWS_A_FRAME = 5;

export function GradeScreen({ route }) {
  const { gradeCode } = route.params;
  const grade = findGrade(gradeCode);
  const done = useProgress(completedCount, chapterIdsOf(grade?.code));
  const chapters = chaptersOfGrade(gradeCode);
  const byTheme = THEMES.flatMap((theme) => chapters.filter((chapter) => chapter.theme === theme));
  const count = ROWS_A_FRAME * useGradualCount(Math.ceil(chapters.length / ROWS_A_FRAME));
  if (!grade) return <MissingScreen />;

  return (
    <ScreenFrame title={grade.label} action={<SearchAction gradeCode={gradeCode} />}>
      <Panel>
        <Words bold>{strings.grade.progress(done, chapters.length)}</Words>
        <ProgressTrack value={done} total={chapters.length} />
      </Panel>
      {byTheme.slice(0, count).map((chapter, index) => (
        <Fragment key={chapter.id}>
          {chapter.theme !== byTheme[index - 1]?.theme && <GroupTitle>{strings.themes[chapter.theme]}</GroupTitle>}
          <ChapterRow chapter={chapter} />
        </Fragment>
      ))}
      {count >= chapters.length && <LessonRehearsal chapterId={byTheme[0].id} />}
    </ScreenFrame>
  );
}
