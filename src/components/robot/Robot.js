import { memo } from 'react';
import { Image, View } from 'react-native';
import { strings } from '../../strings';
import { LiveRobot } from './LiveRobot';
import { SkiaLayer } from './SkiaLayer';

const STILLS = {
  greeting: require('../../../assets/robot/greeting.png'),
  explaining: require('../../../assets/robot/explaining.png'),
  thinking: require('../../../assets/robot/thinking.png'),
  right: require('../../../assets/robot/right.png'),
  wrong: require('../../../assets/robot/wrong.png'),
  warning: require('../../../assets/robot/warning.png'),
  celebrating: require('../../../assets/robot/celebrating.png'),
};

/** Théo. Only one on a screen should be `live`; the others are stills of the same drawing. */
export const Robot = memo(function Robot({ mood, size = 64, live = true, ...motion }) {
  const square = { width: size, height: size };
  const still = (name) => <Image source={STILLS[name]} style={square} fadeDuration={0} />;
  return (
    <View accessible role="img" aria-label={strings.robot.looks[mood]} testID={`robot-${mood}`} style={square}>
      <SkiaLayer wanted={live} still={still(mood)} waiting={still(motion.from ?? mood)}>
        {(skia) => <LiveRobot {...skia} mood={mood} size={size} still={still} {...motion} />}
      </SkiaLayer>
    </View>
  );
});
