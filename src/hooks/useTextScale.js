import { useWindowDimensions } from 'react-native';
import { OWN_TEXT_SCALE } from '../styles/textScale';

/** How much larger than usual the pupil's text is, for boxes that must grow with it. */
export const useTextScale = () => useWindowDimensions().fontScale * OWN_TEXT_SCALE;
