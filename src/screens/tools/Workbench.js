import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { strings } from '../../strings';
import { toolStrings } from '../../strings/tools';
import { GUTTER } from '../../styles/theme';
import { ResultPanel } from './answer/ResultPanel';
import { StepList } from './answer/StepList';
import { KeyRow } from './form/KeyRow';
import { ToolForm } from './form/ToolForm';
import { useCaret } from './form/useCaret';
import { useToolForm } from './form/useToolForm';
import { LessonLinks } from './LessonLinks';
import { LiveMarkup } from './LiveMarkup';
import { useTypesetAhead } from './useTypesetAhead';

export function Workbench({ toolId, preset }) {
  const scrollRef = useRef(null);
  const formHeight = useRef(0);
  const form = useToolForm(toolId, preset);
  const caret = useCaret(form, scrollRef);
  useTypesetAhead(toolId, form.input);
  const { height } = useWindowDimensions();
  const isStill = useReducedMotion();
  const { answer } = form;
  const robot = answer ? { mood: 'explaining', text: answer.idea } : form.prompt;

  useEffect(() => {
    if (answer) scrollRef.current?.scrollTo({ y: formHeight.current + GUTTER, animated: !isStill });
  }, [answer, isStill]);

  const calculate = () => {
    if (!form.isValid) return;
    Keyboard.dismiss();
    form.calculate();
  };

  return (
    <ScreenFrame
      title={strings.tools.names[toolId]}
      scrollRef={scrollRef}
      onLayout={caret.keepInView}
      footer={
        <KeyRow fields={form.mode.fields} onKey={caret.press} canCalculate={form.isValid} onCalculate={calculate} />
      }
    >
      <View onLayout={({ nativeEvent }) => (formHeight.current = nativeEvent.layout.height)}>
        <ToolForm toolId={toolId} form={form} caret={caret} onSubmit={calculate} />
      </View>
      {/* Tall from the start, so that the result can scroll to the top while the steps are still mounting. */}
      <View style={[styles.below, answer && { minHeight: height }]}>
        <View>
          <View aria-live="polite">{answer && <ResultPanel rows={answer.results} />}</View>
          <RobotSays mood={robot.mood} title={toolStrings.robot[robot.mood]}>
            <LiveMarkup text={robot.text} />
          </RobotSays>
        </View>
        {answer && <StepList steps={answer.steps} trap={answer.trap} />}
        <LessonLinks toolId={toolId} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  below: { gap: GUTTER },
});
