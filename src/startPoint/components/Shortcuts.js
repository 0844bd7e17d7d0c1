import { StyleSheet, View } from 'react-native';
import { useServices, useStartPointStore } from '../../appContext';
import Button from '../../ui/Button';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';
import SectionTitle from '../../ui/SectionTitle';
import Text from '../../ui/Text';
import LocationNotice from './LocationNotice';
import PointList from './PointList';

export default function Shortcuts({ onChoose, onLocate, onPickOnMap }) {
  const { region } = useServices();
  const { recentPoints, isLocating, locationProblem } = useStartPointStore();

  return (
    <View style={styles.shortcuts}>
      <Row gap={8} canWrap>
        <Button
          variant="secondary"
          icon="navigate"
          label={isLocating ? 'Locating…' : 'Current location'}
          isBusy={isLocating}
          onPress={onLocate}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="map-outline"
          label="Pick on map"
          onPress={onPickOnMap}
          style={styles.button}
        />
      </Row>
      <LocationNotice problem={locationProblem} onRetry={onLocate} onPickOnMap={onPickOnMap} />
      {recentPoints.length === 0 ? (
        <Text isCentered style={styles.hint}>
          Type a station, street, address or landmark in {region.name}.
        </Text>
      ) : (
        <View>
          <SectionTitle>Recent</SectionTitle>
          <PointList
            points={recentPoints}
            onChoose={onChoose}
            renderRow={({ label, secondaryLabel }) => (
              <ListRow icon="time-outline" tone="neutral" title={label} subtitle={secondaryLabel} />
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: 10 },
  button: { flexGrow: 1, flexShrink: 1 },
  hint: { padding: 24 },
});
