import { StyleSheet } from 'react-native';
import Card from '../../ui/Card';
import ListRow from '../../ui/ListRow';
import SectionTitle from '../../ui/SectionTitle';
import { listExclusions } from '../descriptions';

export default function ExclusionsCard({ excludedCounts, isPast }) {
  const exclusions = listExclusions(excludedCounts, isPast);
  if (exclusions.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SectionTitle>Left out by your filters</SectionTitle>
      {exclusions.map(({ icon, text }) => (
        <ListRow key={text} icon={icon} tone="neutral" title={text} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
});
