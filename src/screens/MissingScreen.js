import { useNavigation } from '@react-navigation/native';
import { RobotNotice } from '../components/robot/RobotNotice';
import { ActionButton } from '../components/ui/ActionButton';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { strings } from '../strings';

export function MissingScreen() {
  const navigation = useNavigation();
  return (
    <ScreenFrame title={strings.appName}>
      <RobotNotice mood="thinking" {...strings.missing}>
        <ActionButton label={strings.toHome} icon="home-outline" onPress={() => navigation.popTo('Home')} />
      </RobotNotice>
    </ScreenFrame>
  );
}
