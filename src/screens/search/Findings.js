import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { WindowedList } from '../../components/lists/WindowedList';
import { RobotSays } from '../../components/robot/RobotSays';
import { ScrollingColumn } from '../../components/ui/ScrollingColumn';
import { Words } from '../../components/ui/Words';
import { strings } from '../../strings';
import { FindingRow } from './FindingRow';

// Under this, a word is not yet looked up by its beginning.
const SHORTEST_QUERY = 3;

const idOf = (item) => item.id;
const drawRow = ({ item }) => (
  <View style={styles.apart}>
    {item.heading ? <GroupTitle>{item.heading}</GroupTitle> : <FindingRow finding={item} />}
  </View>
);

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

  const rows = [
    [words.inGrade(gradeCode), found.filter(({ chapter }) => chapter?.gradeCode === gradeCode)],
    [strings.tools.title, found.filter(({ chapter }) => !chapter)],
    [
      gradeCode ? words.otherGrades : words.inCourse,
      found.filter(({ chapter }) => chapter && chapter.gradeCode !== gradeCode),
    ],
  ].flatMap(([heading, group]) => (group.length ? [{ id: heading, heading }, ...group] : []));

  return <WindowedList key={query} data={rows} keyExtractor={idOf} renderItem={drawRow} />;
});

const styles = StyleSheet.create({
  apart: { paddingTop: 8 },
});
