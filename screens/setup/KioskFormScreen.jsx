import { kioskLabelSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { QueryStateView } from '../../components/common/QueryStateView.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { ConfirmedActionRow } from '../../components/setup/ConfirmedActionRow.jsx';
import { getKioskPill } from '../../components/setup/kioskPill.js';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { UnsentItemsNotice } from '../../components/setup/UnsentItemsNotice.jsx';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useKiosks } from '../../hooks/setup/useKiosks.js';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';

function KioskForm({ kiosk }) {
  const { t } = useTranslation('setup');
  const { formatDateTime } = useFormatters();
  const form = useRecordForm({
    callableName: 'renameKiosk',
    schema: kioskLabelSchema,
    record: kiosk,
    defaults: { device_label: '' },
  });

  return (
    <SetupForm form={form} title={t('kiosks.titleFor', { code: kiosk.machine_code })}>
      <RowGroup>
        <ListRow
          icon="pulse-outline"
          title={t('kiosks.lastSeen')}
          subtitle={
            kiosk.last_seen === null ? t('kiosks.neverSeen') : formatDateTime(kiosk.last_seen)
          }
          pill={getKioskPill(t, kiosk)}
        />
        <ListRow
          icon="cloud-upload-outline"
          tone={kiosk.pending_count > 0 ? 'idle' : undefined}
          title={t('kiosks.pending')}
          subtitle={t('kiosks.pendingCount', { count: kiosk.pending_count })}
        />
        <ListRow
          icon="link-outline"
          title={t('kiosks.paired')}
          subtitle={formatDateTime(kiosk.paired_at)}
        />
      </RowGroup>
      <FieldCard>
        <FormTextField name="device_label" label={t('fields.deviceLabel')} />
      </FieldCard>
      <RowGroup>
        <ConfirmedActionRow
          textKey="kiosks.unpair"
          textParams={{ code: kiosk.machine_code }}
          message={t('kiosks.unpair.message')}
          icon="unlink-outline"
          destructive
          callableName="unpairKiosk"
          data={{ kiosk_uid: kiosk.id }}
        >
          <UnsentItemsNotice kiosk={kiosk} />
        </ConfirmedActionRow>
      </RowGroup>
    </SetupForm>
  );
}

export function KioskFormScreen({ navigation, route }) {
  const { t } = useTranslation('setup');
  const { query, kiosks } = useKiosks();
  const kiosk = kiosks.find(({ id }) => id === route.params.id);

  if (kiosk && query.status === 'ready') return <KioskForm kiosk={kiosk} />;
  return (
    <ScreenLayout title={t('kiosks.title')}>
      <QueryStateView query={query}>
        <EmptyState
          icon="unlink-outline"
          tone="neutral"
          title={t('kiosks.unpairedTitle')}
          message={t('kiosks.unpairedMessage')}
          action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
        />
      </QueryStateView>
    </ScreenLayout>
  );
}
