import { memo, useCallback, useMemo, useState } from 'react';
import { WindowedList } from '../../../components/lists/WindowedList';
import { foldRows, rowsOfSection } from '../../../domain/lesson/rows';
import { LessonBar } from './LessonBar';
import { LessonEnd } from './LessonEnd';
import { LessonOpening } from './LessonOpening';
import { SectionRow } from './SectionRow';
import { useReadingPlace } from './useReadingPlace';

const OPENING = { key: 'opening', kind: 'tutor' };
const END = { key: 'end' };
const keyOf = (row) => row.key;

/** The lesson, from the section `targetId`, or else from where the pupil left it. */
export const LessonTab = memo(function LessonTab({ content, targetId }) {
  const { chapter, sections } = content;
  const [unfolded, setUnfolded] = useState({});
  const unfold = useCallback((id, count) => setUnfolded((counts) => ({ ...counts, [id]: count })), []);
  const sectionRows = useMemo(() => sections.flatMap(rowsOfSection), [sections]);
  const rows = useMemo(() => [OPENING, ...foldRows(sectionRows, unfolded), END], [sectionRows, unfolded]);
  const { section, liveKey, goTo, listProps } = useReadingPlace(content, rows, targetId);

  function drawRow({ item: row }) {
    const isLive = row.key === liveKey;
    if (row === OPENING) return <LessonOpening content={content} isLive={isLive} />;
    if (row === END) return <LessonEnd chapter={chapter} />;
    return <SectionRow row={row} isLive={isLive} onUnfold={unfold} />;
  }

  return (
    <>
      <WindowedList
        testID="lesson"
        data={rows}
        keyExtractor={keyOf}
        renderItem={drawRow}
        extraData={liveKey}
        {...listProps}
      />
      <LessonBar content={content} section={section} onGoTo={goTo} />
    </>
  );
});
