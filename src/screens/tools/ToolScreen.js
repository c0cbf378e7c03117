import { MathsSource } from '../../components/maths/MathsSource';
import { TOOL_IDS } from '../../config/course';
import { MissingScreen } from '../MissingScreen';
import { useLiveMaths } from '../../hooks/useLiveMaths';
import { Workbench } from './Workbench';

/** Every tool. The route's other parameters fill the fields of the same name. */
export function ToolScreen({ route }) {
  const { toolId, ...preset } = route.params ?? {};
  const maths = useLiveMaths();
  if (!TOOL_IDS.includes(toolId)) return <MissingScreen />;
  return (
    <MathsSource value={maths}>
      <Workbench key={toolId} toolId={toolId} preset={preset} />
    </MathsSource>
  );
}
