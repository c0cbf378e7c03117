import { memo, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RobotSays } from '../../components/robot/RobotSays';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { strings } from '../../strings';
import { toolStrings } from '../../strings/tools';
import { GUTTER } from '../../styles/theme';
import { ResultPanel } from './answer/ResultPanel';
import { StepList } from './answer/StepList';
import { ToolFooter } from './form/ToolFooter';
import { ToolForm } from './form/ToolForm';
import { useFieldFocus } from './form/useFieldFocus';
import { useToolForm } from './form/useToolForm';
import { LessonLinks } from './LessonLinks';
import { LiveMarkup } from './LiveMarkup';
import { useTypesetAhead } from './useTypesetAhead';

const Theo = memo(function Theo({ mood, text }) {
  return (
    <RobotSays mood={mood} title={toolStrings.robot[mood]}>
      <LiveMarkup text={text} />
    </RobotSays>
  );
});

export function Workbench({ toolId, preset }) {
  const scrollRef = useRef(null);
  const formHeight = useRef(0);
  const form = useToolForm(toolId, preset);
  const focus = useFieldFocus(form, scrollRef);
  useTypesetAhead(toolId, form.read);
  const { height } = useWindowDimensions();
  const isStill = useReducedMotion();
  const { answer } = form;
  const robot = answer ? { mood: 'explaining', text: answer.idea } : form.prompt;

  useEffect(() => {
    if (answer) scrollRef.current?.scrollTo({ y: formHeight.current + GUTTER, animated: !isStill });
  }, [answer, isStill]);

  const calculate = useLatestCallback(() => {
    focus.leave();
    if (form.isValid) form.calculate();
  });

  return (
    <ScreenFrame
      title={strings.tools.names[toolId]}
      scrollRef={scrollRef}
      onLayout={focus.onResize}
      footer={<ToolFooter form={form} focus={focus} onCalculate={calculate} />}
    >
      <View onLayout={({ nativeEvent }) => (formHeight.current = nativeEvent.layout.height)}>
        <ToolForm toolId={toolId} form={form} focus={focus} onSubmit={calculate} />
      </View>
      {/* Tall from the start, so that the result can scroll to the top while the steps are still mounting. */}
      <View style={[styles.below, answer && { minHeight: height }]}>
        <View>
          <View aria-live="polite">{answer && <ResultPanel rows={answer.results} />}</View>
          <Theo {...robot} />
        </View>
        {answer && <StepList steps={answer.steps} further={answer.further} trap={answer.trap} />}
        <LessonLinks toolId={toolId} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  below: { gap: GUTTER },
});
