import { useMemo } from 'react';
import { useIsOffline } from '../../api/useIsOffline';
import { useServices, useStartPointStore } from '../../appContext';
import { isInsideBounds, measureDistanceM } from '../../map/geometry';
import { formatDistance } from '../../ui/format';
import ListRow from '../../ui/ListRow';
import Notice from '../../ui/Notice';
import OfflineNotice from '../../ui/OfflineNotice';
import SkeletonRows from '../../ui/SkeletonRows';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';
import { splitMatches } from '../highlight';
import { useDebouncedRequest } from '../hooks/useDebouncedRequest';
import { getStartPointIcon } from '../startPoint';
import PointList from './PointList';

function renderHighlighted(text, query, variant) {
  return splitMatches(text, query).map((part, index) => (
    <Text key={index} variant={variant} color={part.isMatch ? colors.accent : undefined}>
      {part.text}
    </Text>
  ));
}

export default function Suggestions({ query, onChoose, onPickOnMap }) {
  const { geo, region } = useServices();
  const { startPoint: near } = useStartPointStore();
  const isOffline = useIsOffline();
  const {
    status,
    data = [],
    retryRequest,
  } = useDebouncedRequest(
    useMemo(
      () => (isOffline ? null : (signal) => geo.suggestLocations(query, { near, signal })),
      [geo, query, near, isOffline],
    ),
  );
  const suggestions = data.filter((suggestion) => isInsideBounds(suggestion, region.bounds));
  const mapAction = { actionLabel: 'Pick on map', onAction: onPickOnMap };

  if (isOffline) {
    return <OfflineNotice message="Can't load suggestions" {...mapAction} />;
  }
  if (status === 'failed') {
    return <Notice message="Can't load suggestions" actionLabel="Retry" onAction={retryRequest} />;
  }
  if (suggestions.length === 0) {
    return status === 'loading' ? (
      <SkeletonRows label="Loading suggestions" />
    ) : (
      <Notice
        tone="neutral"
        icon="search"
        message={`No match in ${region.name}, the area Nearfoot covers.`}
        {...mapAction}
      />
    );
  }
  return (
    <PointList
      points={suggestions}
      onChoose={(suggestion) => onChoose({ ...suggestion, source: 'typed' })}
      renderRow={(suggestion) => (
        <ListRow
          icon={getStartPointIcon(suggestion)}
          tone="neutral"
          title={renderHighlighted(suggestion.label, query, 'label')}
          subtitle={renderHighlighted(suggestion.secondaryLabel, query, 'caption')}
        >
          {near && (
            <Text variant="caption">{formatDistance(measureDistanceM(near, suggestion))}</Text>
          )}
        </ListRow>
      )}
    />
  );
}
