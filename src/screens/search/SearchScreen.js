import { useEffect, useState } from 'react';
import { ScreenChrome } from '../../components/ui/ScreenChrome';
import { allChapters } from '../../content/catalogue';
import { useSetting } from '../../context/ProgressContext';
import { createLoader } from '../../domain/loader';
import { useLoaded } from '../../hooks/useLoaded';
import { strings } from '../../strings';
import { WaitingScreen } from '../WaitingScreen';
import { Findings } from './Findings';
import { SearchField } from './SearchField';

const searchLoader = createLoader(async () => {
  const { openSearch } = await import('../../content/search');
  return openSearch(allChapters, strings.tools.names);
});

const LONGEST_QUERY = 80;
// Changing the address redraws the navigator, so it waits for a pause in the typing.
const PAUSE_MS = 400;

/** `params.q` is the query, and `params.gradeCode` the grade to list first, if not the pupil's own. */
export function SearchScreen({ route: { params }, navigation }) {
  const search = useLoaded(searchLoader);
  const [ownGrade] = useSetting('preferredGrade');
  const [typed, setTyped] = useState(String(params?.q ?? '').slice(0, LONGEST_QUERY));
  const query = typed.trim();

  useEffect(() => {
    const timer = setTimeout(() => navigation.setParams({ q: query || undefined }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query, navigation]);

  return (
    <ScreenChrome
      title={strings.search.title}
      pinned={<SearchField value={typed} onChangeText={setTyped} maxLength={LONGEST_QUERY} autoFocus={!params?.q} />}
    >
      {search ? (
        <Findings search={search} query={query} gradeCode={params?.gradeCode ?? ownGrade} />
      ) : (
        <WaitingScreen />
      )}
    </ScreenChrome>
  );
}
