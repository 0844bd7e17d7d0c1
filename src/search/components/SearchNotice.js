import { useIsOffline } from '../../api/useIsOffline';
import { useSearchStore, useServices } from '../../appContext';
import { formatDuration } from '../../ui/format';
import Notice from '../../ui/Notice';
import OfflineNotice from '../../ui/OfflineNotice';
import { describeImpossibleFilter } from '../filters';

function describeFailure({ code, retryAfterSeconds }, region) {
  if (code === 'outside_region') return `Your start point is outside ${region.name}. Not charged.`;
  if (code === 'rate_limited') {
    const delay = formatDuration(Math.ceil(retryAfterSeconds / 60) || 1);
    return `Too many requests from your network, not charged. Try again in ${delay}.`;
  }
  return 'Search failed, not charged. Retry.';
}

/** The most important thing to know before pressing Search, if there is any. */
export default function SearchNotice() {
  const { region } = useServices();
  const { failure, filters, coverage } = useSearchStore();
  const isOffline = useIsOffline();
  const filterWarning = describeImpossibleFilter(filters, coverage);

  if (isOffline) return <OfflineNotice />;
  if (failure) return <Notice tone="danger" message={describeFailure(failure, region)} />;
  return filterWarning && <Notice icon="funnel-outline" message={filterWarning} />;
}
