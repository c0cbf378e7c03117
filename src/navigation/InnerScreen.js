import { useProgress } from '../context/ProgressContext';
import { useLoaded } from '../hooks/useLoaded';
import { innerLoader } from '../screens/innerLoader';
import { WaitingScreen } from '../screens/WaitingScreen';

/** The screen that the route names, once its code and all the progress are there. */
export function InnerScreen(props) {
  const Screen = useLoaded(innerLoader)?.[props.route.name];
  const isOpen = useProgress((state) => state.isOpen);
  return Screen && isOpen ? <Screen {...props} /> : <WaitingScreen />;
}
