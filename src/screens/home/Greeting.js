import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { Words } from '../../components/ui/Words';
import { chapterIdsOf } from '../../content/chapterIds';
import { useProgress } from '../../context/ProgressContext';
import { completedCount } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { radius, tints } from '../../styles/theme';

/** `Proposal`, once it has loaded, puts what Théo proposes in place of his plain words. */
export function Greeting({ grade, Proposal = Fragment, onGoOn }) {
  const ids = chapterIdsOf(grade?.code);
  const done = useProgress(completedCount, ids);
  const { home } = strings;
  return (
    <Panel style={styles.hero}>
      <RobotSays centred mood={done && done === ids.length ? 'celebrating' : 'greeting'}>
        <View>
          <Words bold centred size="bar" color={tints.teal.ink}>
            {grade ? home.helloAgain : home.hello}
          </Words>
          <Proposal>
            <Words centred>{grade ? home.standing(grade.code, done, ids.length) : home.askGrade}</Words>
          </Proposal>
        </View>
      </RobotSays>
      {grade && <ActionButton variant="amber" icon="play" label={home.goOn(grade.code)} onPress={onGoOn} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.home, paddingTop: 8 },
});
