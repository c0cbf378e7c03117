import { use } from 'react';
import { ActivityIndicator } from 'react-native';
import { Markup } from '../../components/maths/Markup';
import { MathsSource } from '../../components/maths/MathsSource';
import { palette } from '../../styles/theme';

/** Markup that may be wanted before MathJax has loaded. */
export function LiveMarkup(props) {
  const canDraw = use(MathsSource) || !props.text.includes('$');
  return canDraw ? <Markup size="body" {...props} /> : <ActivityIndicator aria-hidden color={palette.teal} />;
}
