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

function Steps({ title, steps, testID }) {
  return (
    <Panel>
      <Words level={2} size="bar">
        {title}
      </Words>
      <View role="list" testID={testID} style={styles.steps}>
        {steps.map((step, index) => (
          <ExplainedStep key={index} number={index + 1} step={step} />
        ))}
      </View>
    </Panel>
  );
}

/** The steps, mounted one by one so that the first show at once, then the robot's warning, then what goes `further`. */
export const StepList = memo(function StepList({ steps, further, trap }) {
  const isReady = Boolean(use(MathsSource));
  const count = useGradualCount(isReady ? steps.length + 1 + further.length : 0);
  const furtherCount = count - steps.length - 1;
  return (
    <>
      <Steps title={toolStrings.steps} steps={steps.slice(0, count)} testID="steps" />
      {count > steps.length && (
        <RobotSays mood="warning" live={false} title={toolStrings.robot.trap}>
          <LiveMarkup text={trap} />
        </RobotSays>
      )}
      {furtherCount > 0 && (
        <Steps title={toolStrings.further} steps={further.slice(0, furtherCount)} testID="further" />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  steps: { gap: 20 },
});
