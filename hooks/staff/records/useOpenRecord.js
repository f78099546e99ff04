import { useNavigation } from '@react-navigation/native';
import { FLOOR_ROUTES } from '../../../navigation/routes/floorRoutes.js';

const DETAIL_ROUTES = {
  productionEntries: FLOOR_ROUTES.entryDetail,
  downtimeEvents: FLOOR_ROUTES.downtimeDetail,
  checkSessions: FLOOR_ROUTES.sessionDetail,
  jobCards: FLOOR_ROUTES.jobCardDetail,
  reviewItems: FLOOR_ROUTES.reviewDetail,
};

/** Returns `openRecord(collection, id)`, which shows that record's detail screen. */
export function useOpenRecord() {
  const navigation = useNavigation();
  return (collection, id) => navigation.navigate(DETAIL_ROUTES[collection], { id });
}
