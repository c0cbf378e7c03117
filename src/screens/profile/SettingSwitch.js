import { StyleSheet, View } from 'react-native';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { useSetting } from '../../context/ProgressContext';
import { palette, radius, row } from '../../styles/theme';

/** The whole row is the switch: the platform's own is under 44 high on the web. */
export function SettingSwitch({ name, label }) {
  const [isOn, setOn] = useSetting(name);
  return (
    <Touch role="switch" aria-checked={isOn} onPress={() => setOn(!isOn)} style={row}>
      <Words style={styles.label}>{label}</Words>
      <View style={[styles.rail, isOn && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  rail: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    alignItems: 'flex-start',
    backgroundColor: palette.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.teal },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.white },
});
