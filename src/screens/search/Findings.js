import { memo } from 'react';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { ShortList } from '../../components/lists/ShortList';
import { RobotSays } from '../../components/robot/RobotSays';
import { ScrollingColumn } from '../../components/ui/ScrollingColumn';
import { Words } from '../../components/ui/Words';
import { strings } from '../../strings';
import { FindingRow } from './FindingRow';

// Under this, a word is not yet looked up by its beginning.
const SHORTEST_QUERY = 3;

/** What `query` finds: in the grade `gradeCode` first, then among the tools, then in the rest of the course. */
export const Findings = memo(function Findings({ search, query, gradeCode }) {
  const found = search(query);
  const words = strings.search;

  if (found.length === 0) {
    const hasFailed = query.length >= SHORTEST_QUERY;
    return (
      <ScrollingColumn>
        <RobotSays
          announced={hasFailed}
          mood={hasFailed ? 'thinking' : 'greeting'}
          title={hasFailed ? words.nothing : words.invite}
        >
          <Words>{hasFailed ? words.tryAgain : words.howTo}</Words>
        </RobotSays>
      </ScrollingColumn>
    );
  }

  // Rows are keyed by rank, so that the next letter only changes their words.
  const drawGroup = (heading, first, isIn) =>
    found.some(isIn) && (
      <>
        <GroupTitle>{heading}</GroupTitle>
        <ShortList items={found.filter(isIn)} first={first} more={words.more}>
          {(finding, rank) => <FindingRow key={rank} finding={finding} />}
        </ShortList>
      </>
    );

  return (
    <ScrollingColumn pageKey={query}>
      {gradeCode && drawGroup(words.inGrade(gradeCode), 4, ({ chapter }) => chapter?.gradeCode === gradeCode)}
      {drawGroup(strings.tools.title, 2, ({ chapter }) => !chapter)}
      {drawGroup(
        gradeCode ? words.otherGrades : words.inCourse,
        4,
        ({ chapter }) => chapter && chapter.gradeCode !== gradeCode,
      )}
    </ScrollingColumn>
  );
});
