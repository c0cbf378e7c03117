import { IconAction } from '../../components/ui/IconAction';
import { useSetting } from '../../context/ProgressContext';
import { strings } from '../../strings';

export function MuteSwitch() {
  const [isEnabled, setEnabled] = useSetting('audioEnabled');
  return (
    <IconAction
      icon={isEnabled ? 'headset-outline' : 'volume-mute-outline'}
      label={isEnabled ? strings.quiz.mute : strings.quiz.unmute}
      onPress={() => setEnabled(!isEnabled)}
    />
  );
}
