import { View } from 'react-native';
import Divider from '../../ui/Divider';
import Touchable from '../../ui/Touchable';

export default function PointList({ points, renderRow, onChoose }) {
  return (
    <View>
      {points.map((point, index) => (
        <View key={`${point.label} ${point.lat} ${point.lon}`}>
          {index > 0 && <Divider />}
          <Touchable hasHaptic onPress={() => onChoose(point)}>
            {renderRow(point)}
          </Touchable>
        </View>
      ))}
    </View>
  );
}
