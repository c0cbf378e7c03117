import { useState } from 'react';
import { View } from 'react-native';
import { Markup } from '../../components/maths/Markup';
import { ActionButton } from '../../components/ui/ActionButton';
import { NumberedStep } from '../../components/ui/NumberedStep';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';

/** Numbered steps. Those of a solved example `unfold`, so that the pupil can try each one first. */
export function SectionSteps({ steps, tint, unfolds }) {
  const [count, setCount] = useState(unfolds ? 0 : steps.length);
  return (
    <>
      {steps.slice(0, count).map((step, index) => (
        <NumberedStep key={index} number={index + 1} tint={tint}>
          <Markup text={step} />
        </NumberedStep>
      ))}
      {count < steps.length && (
        <View style={wrappingRow}>
          <ActionButton
            size="small"
            icon="chevron-down"
            label={strings.lesson.nextStep(count + 1)}
            onPress={() => setCount(count + 1)}
            grows
          />
          <ActionButton
            size="small"
            variant="soft"
            label={strings.lesson.allSteps}
            onPress={() => setCount(steps.length)}
            grows
          />
        </View>
      )}
    </>
  );
}
