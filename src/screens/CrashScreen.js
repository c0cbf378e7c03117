import { useNavigation } from '@react-navigation/native';
import { RobotNotice } from '../components/robot/RobotNotice';
import { ActionButton } from '../components/ui/ActionButton';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { strings } from '../strings';

export function CrashScreen() {
  const navigation = useNavigation();
  // A reset mounts Home anew, which also serves when Home is what threw.
  const goHome = () => navigation.reset({ routes: [{ name: 'Home' }] });
  return (
    <ScreenFrame title={strings.appName}>
      <RobotNotice mood="warning" {...strings.crash}>
        <ActionButton label={strings.toHome} icon="home-outline" onPress={goHome} />
      </RobotNotice>
    </ScreenFrame>
  );
}
