import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { getKioskPill } from '../../components/setup/kioskPill.js';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { SETUP_ICONS } from '../../constants/setupIcons.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useKiosks } from '../../hooks/setup/useKiosks.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { joinTextParts } from '../../utils/textParts.js';

export function KioskListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const { formatDateTime } = useFormatters();
  const { query, kiosks } = useKiosks();

  function describeKiosk(kiosk) {
    if (kiosk.last_seen === null) return t('kiosks.neverSeen');
    const lastSeen = t('kiosks.lastSeenAt', { time: formatDateTime(kiosk.last_seen) });
    return `${lastSeen}\n${t('kiosks.pendingCount', { count: kiosk.pending_count })}`;
  }

  return (
    <SetupList
      name="kiosks"
      query={query}
      records={kiosks}
      isCollectionEmpty={kiosks.length === 0}
      onAdd={() => navigation.navigate(SETUP_ROUTES.kioskPairing)}
      getSearchTexts={(kiosk) => [kiosk.machine_code, kiosk.device_label]}
      renderRow={(kiosk) => (
        <ListRow
          icon={SETUP_ICONS.kiosks}
          tone={kiosk.pending_count > 0 ? 'idle' : undefined}
          title={joinTextParts([kiosk.machine_code, kiosk.device_label])}
          subtitle={describeKiosk(kiosk)}
          pill={getKioskPill(t, kiosk)}
          onPress={() => navigation.navigate(SETUP_ROUTES.kioskForm, { id: kiosk.id })}
        />
      )}
    />
  );
}
