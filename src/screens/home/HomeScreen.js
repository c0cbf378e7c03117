import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { PageTitle } from '../../components/ui/PageTitle';
import { Words } from '../../components/ui/Words';
import { findGrade, GRADES } from '../../config/course';
import { useProgress, useSetting } from '../../context/ProgressContext';
import { useLoaded } from '../../hooks/useLoaded';
import { afterPaint } from '../../services/frames';
import { strings } from '../../strings';
import { column, GUTTER, palette, radius, row, softShadow } from '../../styles/theme';
import { innerLoader } from '../innerLoader';
import { SearchAction } from '../search/SearchAction';
import { GradeTile } from './GradeTile';
import { Greeting } from './Greeting';
import { Shortcuts } from './Shortcuts';

export function HomeScreen({ navigation }) {
  const { top, bottom } = useSafeAreaInsets();
  const [preferredGrade, setPreferredGrade] = useSetting('preferredGrade');
  const [lastGrade, setLastGrade] = useSetting('lastGrade');
  const gradeCode = lastGrade ?? preferredGrade;
  // What needs the histories joins Home after its first paint.
  const isOpen = useProgress((state) => state.isOpen);
  const inner = useLoaded(isOpen ? innerLoader : undefined, { isOptional: true });

  function openGrade(code) {
    navigation.navigate('Grade', { gradeCode: code });
    afterPaint(() => {
      if (code !== lastGrade) setLastGrade(code);
      if (!preferredGrade) setPreferredGrade(code);
    });
  }

  return (
    <View role="main" style={[styles.page, { paddingTop: top }]}>
      <PageTitle title={strings.appName} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}>
        <View style={styles.banner}>
          <View style={styles.name}>
            <Words level={1} size="heading" color={palette.white}>
              {strings.appName}
            </Words>
            <Words size="small" color={palette.homePage}>
              {strings.home.tagline}
            </Words>
          </View>
          <SearchAction color={palette.white} />
        </View>
        {inner && <inner.OpenQuizzes />}
        <Greeting Proposal={inner?.Proposal} grade={findGrade(gradeCode)} onGoOn={() => openGrade(gradeCode)} />
        <GroupTitle>{strings.home.grades}</GroupTitle>
        <View style={styles.grades}>
          {GRADES.map((grade) => (
            <GradeTile
              key={grade.code}
              grade={grade}
              isCurrent={grade.code === gradeCode}
              onPress={() => openGrade(grade.code)}
            />
          ))}
        </View>
        <Shortcuts />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.homePage },
  content: { ...column, padding: GUTTER, gap: GUTTER },
  name: { flex: 1 },
  banner: {
    ...row,
    ...softShadow,
    backgroundColor: palette.teal,
    borderRadius: radius.home,
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 4,
  },
  grades: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
