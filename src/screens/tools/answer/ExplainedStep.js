import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Markup } from '../../../components/maths/Markup';
import { RobotSays } from '../../../components/robot/RobotSays';
import { NumberedStep } from '../../../components/ui/NumberedStep';
import { lineMarkup } from '../../../domain/tools/wording/phrases';
import { useGradualCount } from '../../../hooks/useGradualCount';
import { toolStrings } from '../../../strings/tools';
import { tints } from '../../../styles/theme';
import { StepDrawing } from '../drawings/StepDrawing';
import { LiveMarkup } from '../LiveMarkup';

const FIRST_LINES = 3;

export const ExplainedStep = memo(function ExplainedStep({ number, step: { text, lines, after, drawing, caution } }) {
  const count = useGradualCount(lines.length, FIRST_LINES);
  return (
    <View role="listitem" style={styles.step}>
      <NumberedStep number={number}>
        <Markup text={text} size="body" />
        {lines.length > 0 && (
          <View style={styles.working}>
            {lines.slice(0, count).map((latex, index) => (
              <LiveMarkup key={index} text={lineMarkup(latex)} />
            ))}
          </View>
        )}
        {after && <Markup text={after} size="body" />}
      </NumberedStep>
      {drawing && <StepDrawing {...drawing} />}
      {caution && (
        <RobotSays mood="warning" live={false} title={toolStrings.robot.warning}>
          <Markup text={caution} size="body" />
        </RobotSays>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  step: { gap: 12 },
  working: { gap: 12, paddingLeft: 10, paddingVertical: 2, borderLeftWidth: 3, borderColor: tints.teal.edge },
});
