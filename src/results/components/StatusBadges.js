import Badge from '../../ui/Badge';
import { listStatusBadges } from '../openStatus';

export default function StatusBadges({ place, searchTime }) {
  return listStatusBadges(place, searchTime).map((badge) => <Badge key={badge.text} {...badge} />);
}
