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

export function GradeScreen({ route }) {
  const { gradeCode } = route.params;
  const grade = findGrade(gradeCode);
  const done = useProgress(completedCount, chapterIdsOf(grade?.code));
  const chapters = chaptersOfGrade(gradeCode);
  const groups = THEMES.map((theme) => [theme, chapters.filter((chapter) => chapter.theme === theme)]).filter(
    ([, group]) => group.length,
  );
  const count = useGradualCount(groups.length, 2);
  if (!grade) return <MissingScreen />;

  return (
    <ScreenFrame title={grade.label} action={<SearchAction gradeCode={gradeCode} />}>
      <Panel>
        <Words bold>{strings.grade.progress(done, chapters.length)}</Words>
        <ProgressTrack value={done} total={chapters.length} />
      </Panel>
      {groups.slice(0, count).map(([theme, group]) => (
        <Fragment key={theme}>
          <GroupTitle>{strings.themes[theme]}</GroupTitle>
          {group.map((chapter) => (
            <ChapterRow key={chapter.id} chapter={chapter} />
          ))}
        </Fragment>
      ))}
    </ScreenFrame>
  );
}
