import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FLOOR_ROUTES } from '../../../navigation/routes/floorRoutes.js';
import { useCanSupervise } from '../records/useCanSupervise.js';
import { CORRECTIONS } from './correctionDefinitions.js';

/** Returns `{ name, label, icon, isDestructive, open }` for each correction that the user may make. */
export function useCorrectionActions(collection, record) {
  const { t } = useTranslation('floor');
  const navigation = useNavigation();
  const canSupervise = useCanSupervise();
  if (!canSupervise || !record) return [];

  return Object.entries(CORRECTIONS)
    .filter(
      ([, correction]) => correction.collection === collection && correction.isAvailable(record),
    )
    .map(([name, { icon, isDestructive }]) => ({
      name,
      icon,
      isDestructive,
      label: t(`corrections.${name}.title`),
      open: () => navigation.navigate(FLOOR_ROUTES.correction, { name, id: record.id }),
    }));
}
