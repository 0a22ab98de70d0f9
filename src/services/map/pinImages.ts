import clusterPark from '../../../assets/map-pins/cluster-park.png';
import clusterParkRail from '../../../assets/map-pins/cluster-park-rail.png';
import clusterParkRailStreet from '../../../assets/map-pins/cluster-park-rail-street.png';
import clusterParkStair from '../../../assets/map-pins/cluster-park-stair.png';
import clusterParkStairRail from '../../../assets/map-pins/cluster-park-stair-rail.png';
import clusterParkStairRailStreet from '../../../assets/map-pins/cluster-park-stair-rail-street.png';
import clusterParkStairStreet from '../../../assets/map-pins/cluster-park-stair-street.png';
import clusterParkStreet from '../../../assets/map-pins/cluster-park-street.png';
import clusterRail from '../../../assets/map-pins/cluster-rail.png';
import clusterRailStreet from '../../../assets/map-pins/cluster-rail-street.png';
import clusterStair from '../../../assets/map-pins/cluster-stair.png';
import clusterStairRail from '../../../assets/map-pins/cluster-stair-rail.png';
import clusterStairRailStreet from '../../../assets/map-pins/cluster-stair-rail-street.png';
import clusterStairStreet from '../../../assets/map-pins/cluster-stair-street.png';
import clusterStreet from '../../../assets/map-pins/cluster-street.png';
import park from '../../../assets/map-pins/park.png';
import parkSelected from '../../../assets/map-pins/park-selected.png';
import rail from '../../../assets/map-pins/rail.png';
import railSelected from '../../../assets/map-pins/rail-selected.png';
import stair from '../../../assets/map-pins/stair.png';
import stairSelected from '../../../assets/map-pins/stair-selected.png';
import street from '../../../assets/map-pins/street.png';
import streetSelected from '../../../assets/map-pins/street-selected.png';

/** The images have 3 pixels per point. */
export const PIN_IMAGE_SCALE = 1 / 3;

/** The name of a cluster image lists the spot types in the cluster, in the order of SPOT_TYPES. */
export const PIN_IMAGES = {
  park,
  stair,
  rail,
  street,
  'park-selected': parkSelected,
  'stair-selected': stairSelected,
  'rail-selected': railSelected,
  'street-selected': streetSelected,
  'cluster-park': clusterPark,
  'cluster-stair': clusterStair,
  'cluster-park-stair': clusterParkStair,
  'cluster-rail': clusterRail,
  'cluster-park-rail': clusterParkRail,
  'cluster-stair-rail': clusterStairRail,
  'cluster-park-stair-rail': clusterParkStairRail,
  'cluster-street': clusterStreet,
  'cluster-park-street': clusterParkStreet,
  'cluster-stair-street': clusterStairStreet,
  'cluster-park-stair-street': clusterParkStairStreet,
  'cluster-rail-street': clusterRailStreet,
  'cluster-park-rail-street': clusterParkRailStreet,
  'cluster-stair-rail-street': clusterStairRailStreet,
  'cluster-park-stair-rail-street': clusterParkStairRailStreet,
};
