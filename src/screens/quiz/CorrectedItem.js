import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/ui/Glyph';
import { Panel } from '../../components/ui/Panel';
import { Pill } from '../../components/ui/Pill';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { formatPoints } from '../../domain/numbers/figures';
import { BLANK } from '../../domain/quiz/attempt';
import { palette, wrappingRow } from '../../styles/theme';
import { Choice } from './Choice';
import { Prompt } from './Prompt';
import { SectionLink } from './SectionLink';
import { Verdict } from './Verdict';

/** The correction of one marked `item`. A right one starts folded. */
export const CorrectedItem = memo(function CorrectedItem({ rank, item, question, showsPoints }) {
  const { answer, correctIndex, isRight, points } = item;
  const [isOpen, setOpen] = useState(!isRight);
  return (
    <Panel testID="corrected-item" style={[styles.item, !isOpen && styles.folded]}>
      <Touch aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.head}>
        <Glyph name={isRight ? 'checkmark-circle' : 'close-circle'} color={isRight ? palette.right : palette.wrong} />
        <Words bold size="bar" style={styles.name}>
          Question {rank}
        </Words>
        {showsPoints && (
          <Pill
            tint={isRight ? 'green' : 'red'}
            label={`${formatPoints(isRight ? points : 0)}/${formatPoints(points)}`}
          />
        )}
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={palette.muted} />
      </Touch>
      {isOpen && (
        <>
          <Prompt question={question} />
          {!isRight && answer !== BLANK && (
            <Choice isPicked state="wrong" index={answer} text={question.choices[answer]} />
          )}
          <Choice isPicked={isRight} state="right" index={correctIndex} text={question.choices[correctIndex]} />
          <Verdict question={question} answer={answer} live={false} />
          {!isRight && <SectionLink sectionId={item.sectionId} size="small" variant="soft" />}
        </>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  item: { paddingTop: 6 },
  folded: { paddingBottom: 6 },
  head: { ...wrappingRow, alignContent: 'center' },
  name: { flexGrow: 1 },
});
