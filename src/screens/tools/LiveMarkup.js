import { use } from 'react';
import { ActivityIndicator } from 'react-native';
import { Markup } from '../../components/maths/Markup';
import { MathsSource } from '../../components/maths/MathsSource';
import { palette } from '../../styles/theme';
import { useTextScale } from '../../hooks/useTextScale';

const LARGE_TEXT = 1.4;

// With large text even a short formula is wider than a phone, so each of its members becomes a formula that can wrap.
const memberByMember = (text) =>
  text.replace(/\$\$?([^$]+)\$\$?/g, (_, latex) =>
    latex
      .split(/ (?== |\\approx )/)
      .map((member) => `$${member}$`)
      .join(' '),
  );

/** Markup that may be wanted before MathJax has loaded. */
export function LiveMarkup({ text, ...look }) {
  const canDraw = use(MathsSource) || !text.includes('$');
  const isLarge = useTextScale() > LARGE_TEXT;
  if (!canDraw) return <ActivityIndicator aria-hidden color={palette.teal} />;
  return <Markup size="body" text={isLarge ? memberByMember(text) : text} {...look} />;
}
