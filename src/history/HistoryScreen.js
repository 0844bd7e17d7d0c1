import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useHistoryStore } from '../appContext';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';
import SectionTitle from '../ui/SectionTitle';
import TextButton from '../ui/TextButton';
import { GUTTER } from '../ui/theme';
import { formatDay } from '../ui/time';
import { useNow } from '../ui/useNow';
import ClearHistorySheet from './ClearHistorySheet';
import HistoryRow from './HistoryRow';

function groupByDay(entries, now) {
  const entriesByDay = new Map();
  for (const entry of entries) {
    const day = formatDay(entry.fetchedAt, entry.timeZone, now);
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }
  return [...entriesByDay].map(([day, data]) => ({ key: day, data }));
}

export default function HistoryScreen({ navigation }) {
  const { entries, deleteEntry } = useHistoryStore();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const now = useNow();
  const hasEntries = entries.length > 0;

  return (
    <Screen
      title="History"
      accessory={
        hasEntries && <TextButton label="Clear all" onPress={() => setIsConfirmingClear(true)} />
      }
    >
      {hasEntries ? (
        <SectionList
          sections={groupByDay(entries, now)}
          keyExtractor={({ request }) => request.id}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => <SectionTitle>{section.key}</SectionTitle>}
          renderItem={({ item: entry }) => (
            <HistoryRow
              entry={entry}
              onOpen={() => navigation.navigate('Results', { entry, isFromHistory: true })}
              onDelete={() => deleteEntry(entry)}
            />
          )}
          contentContainerStyle={styles.content}
        />
      ) : (
        <EmptyState
          icon="time"
          title="No searches yet."
          message="Your searches are kept on this phone, so you can read them offline."
        >
          <Button
            variant="secondary"
            icon="search"
            label="Find a place"
            onPress={() => navigation.navigate('Search')}
            style={styles.searchButton}
          />
        </EmptyState>
      )}
      {isConfirmingClear && <ClearHistorySheet onClose={() => setIsConfirmingClear(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
  searchButton: { alignSelf: 'center', paddingHorizontal: 22 },
});
