import { formatDistance } from '../../ui/format';
import Notice from '../../ui/Notice';

const MAX_ACCURATE_FIX_M = 200;

/** Warns about a coarse GPS fix. accuracyM is undefined for a typed or pinned point. */
export default function AccuracyNotice({ accuracyM, actionLabel, onAction }) {
  return accuracyM > MAX_ACCURATE_FIX_M ? (
    <Notice
      message={`Your location may be off by ${formatDistance(accuracyM)}, so walking times may be too.`}
      actionLabel={actionLabel}
      onAction={onAction}
    />
  ) : null;
}
