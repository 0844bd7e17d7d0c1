import { useServices } from '../../appContext';
import Notice from '../../ui/Notice';

/** Explains why there is no GPS fix and offers the way on. Renders nothing without such a problem. */
export default function LocationNotice({ problem, onRetry, onPickOnMap }) {
  const { location, region } = useServices();
  const settingsAction = {
    actionLabel: 'Settings',
    onAction: () => location.openSettings(problem),
  };
  const notices = {
    denied: { message: 'Location off. Type a place or pick on map', ...settingsAction },
    servicesOff: {
      message: "Your phone's location services are off. Type a place or pick on map",
      ...settingsAction,
    },
    noFix: {
      message: "Can't find your location. Type a place or pick on map",
      actionLabel: 'Try again',
      onAction: onRetry,
    },
    outsideRegion: {
      message: `You're outside ${region.name}, the area Nearfoot covers.`,
      actionLabel: onPickOnMap && 'Open map',
      onAction: onPickOnMap,
    },
  };
  return notices[problem] ? <Notice icon="location-outline" {...notices[problem]} /> : null;
}
