import { createLoader } from '../../domain/loader';

/** The component that shows a Skia drawing, or null where Skia cannot run: stills then stand in. */
export const skiaLoader = createLoader(async () => {
  try {
    const { loadSkia, SkiaPicture } = await import('./SkiaPicture');
    await loadSkia();
    return SkiaPicture;
  } catch (error) {
    console.warn('Skia did not load, so the robot stays still:', error);
    return null;
  }
});
