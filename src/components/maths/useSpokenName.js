import { use } from 'react';
import { Platform } from 'react-native';
import { parseMarkup } from '../../domain/text/markup';
import { speakSpans } from '../../domain/text/spokenText';
import { MathsSource } from './MathsSource';

/**
 * The `aria-label` of a control that shows these texts of markup. Android would leave every line that holds a formula out
 * of its name; a browser needs none.
 */
export function useSpokenName(...texts) {
  const source = use(MathsSource);
  if (Platform.OS === 'web') return undefined;
  return parseMarkup(texts.filter(Boolean).join('\n'))
    .map(({ spans = [], lines }) => lines?.join(', ') ?? speakSpans(spans, (latex) => source.formula(latex).spoken))
    .join(', ');
}
