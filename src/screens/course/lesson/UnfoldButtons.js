import { View } from 'react-native';
import { ActionButton } from '../../../components/ui/ActionButton';
import { strings } from '../../../strings';
import { wrappingRow } from '../../../styles/theme';

/** Shows a solved example up to step `rank`, or whole, so that the pupil can try each step first. */
export function UnfoldButtons({ rank, total, onUnfold }) {
  const { nextStep, allSteps } = strings.lesson;
  return (
    <View style={wrappingRow}>
      <ActionButton size="small" icon="chevron-down" label={nextStep(rank)} onPress={() => onUnfold(rank)} grows />
      <ActionButton size="small" variant="soft" label={allSteps} onPress={() => onUnfold(total)} grows />
    </View>
  );
}
