import { startTransition, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { MathsSource } from '../../../components/maths/MathsSource';
import { chapterLoader } from '../../../content/chapters';
import { afterPaint } from '../../../services/frames';
import { LessonTab } from './LessonTab';

// A phone's code is compiled beforehand.
let isCompiled = Platform.OS !== 'web';

/**
 * A browser compiles code when it first runs, which doubles the time that the first lesson takes to open. So one is
 * drawn out of sight for a frame, once, while the pupil chooses.
 */
export function LessonRehearsal({ chapterId }) {
  const [content, setContent] = useState(null);

  useEffect(() => {
    if (isCompiled) return;
    isCompiled = true;
    chapterLoader(chapterId)
      .load()
      .then((loaded) => startTransition(() => setContent(loaded)))
      .catch((error) => console.warn('No lesson was drawn ahead:', error));
  }, [chapterId]);

  useEffect(() => (content ? afterPaint(() => setContent(null)) : undefined), [content]);

  return (
    content && (
      <View aria-hidden style={styles.wings}>
        <MathsSource value={content.maths}>
          <LessonTab content={content} />
        </MathsSource>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  wings: { position: 'absolute', top: 0, left: 0, right: 0, height: 560, visibility: 'hidden' },
});
