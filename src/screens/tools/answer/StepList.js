import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { MathsSource } from '../../../components/maths/MathsSource';
import { RobotSays } from '../../../components/robot/RobotSays';
import { Panel } from '../../../components/ui/Panel';
import { Words } from '../../../components/ui/Words';
import { useGradualCount } from '../../../hooks/useGradualCount';
import { toolStrings } from '../../../strings/tools';
import { LiveMarkup } from '../LiveMarkup';
import { ExplainedStep } from './ExplainedStep';

/** The steps, mounted one by one so that the first show at once, then the robot's warning. */
export const StepList = memo(function StepList({ steps, trap }) {
  const isReady = Boolean(use(MathsSource));
  const count = useGradualCount(isReady ? steps.length + 1 : 0);
  return (
    <>
      <Panel>
        <Words level={2} size="bar">
          {toolStrings.steps}
        </Words>
        <View role="list" testID="steps" style={styles.steps}>
          {steps.slice(0, count).map((step, index) => (
            <ExplainedStep key={index} number={index + 1} step={step} />
          ))}
        </View>
      </Panel>
      {count > steps.length && (
        <RobotSays mood="warning" live={false} title={toolStrings.robot.trap}>
          <LiveMarkup text={trap} />
        </RobotSays>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  steps: { gap: 20 },
});
