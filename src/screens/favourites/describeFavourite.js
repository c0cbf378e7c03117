import { findChapter } from '../../content/catalogue';
import { strings } from '../../strings';
import { sectionLooks, themeLooks } from '../../styles/looks';

/** How a favourite is listed and where it leads, or null if this version of the course does not have it. */
export function describeFavourite({ targetId }) {
  const chapter = findChapter(targetId);
  if (!chapter) return null;
  const common = { detail: `${chapter.gradeCode} · ${chapter.title}` };
  const params = { chapterId: chapter.id, item: targetId };

  if (targetId === chapter.id) {
    return {
      ...common,
      ...themeLooks[chapter.theme],
      title: chapter.title,
      detail: chapter.gradeCode,
      params: { chapterId: chapter.id },
    };
  }
  const section = chapter.sections.find(({ id }) => id === targetId);
  if (section) return { ...common, ...sectionLooks[section.kind], title: section.title, params };

  const index = chapter.exercises.findIndex(({ id }) => id === targetId);
  if (index < 0) return null;
  const title = `${strings.exercises.name(index + 1)} · ${strings.exercises.stars[chapter.exercises[index].stars]}`;
  return { ...common, icon: 'pencil-outline', tint: 'teal', title, params: { ...params, tab: 'exercises' } };
}
