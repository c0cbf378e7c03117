import { StyleSheet } from 'react-native';
import { Prepared } from '../../components/ui/Prepared';
import { GUTTER } from '../../styles/theme';

/** The `current` question, and the next one made ready behind it. `children(index, isShown)` draws each. */
export function QuestionPages({ current, count, onLayout, children }) {
  return [current, current + 1]
    .filter((index) => index < count)
    .map((index) => (
      <Prepared key={index} isShown={index === current} onLayout={onLayout} style={styles.page}>
        {children(index, index === current)}
      </Prepared>
    ));
}

const styles = StyleSheet.create({
  page: { gap: GUTTER },
});
