import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../../components/ui/ActionButton';
import { offerLabel } from '../../../strings/tools/messages';

/** The ways out of a refusal: a change to the form, or another tool that opens filled in. */
export function Offers({ offers = [], onChange }) {
  const navigation = useNavigation();
  return offers.map(({ toolId, input, ...offer }, index) => (
    <ActionButton
      key={index}
      variant="outlined"
      size="small"
      icon={toolId && 'arrow-forward'}
      label={offerLabel(offer)}
      onPress={() => (toolId ? navigation.push('Tool', { toolId, ...input }) : onChange(input))}
    />
  ));
}
