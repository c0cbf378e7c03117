import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';

export const Prompt = memo(function Prompt({ question }) {
  return (
    <View testID="prompt" style={styles.prompt}>
      <Markup text={question.prompt} />
      {question.imageAsset && <Figure name={question.imageAsset} />}
    </View>
  );
});

const styles = StyleSheet.create({
  prompt: { gap: 10 },
});
