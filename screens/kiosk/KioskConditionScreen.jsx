import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppButton } from '../../components/common/AppButton.jsx';
import { Card } from '../../components/common/Card.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { BrandFrame } from '../../components/kiosk/frame/BrandFrame.jsx';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { requestSync, selectSyncStatus } from '../../redux/kiosk/index.js';
import { forgetKioskPairing } from '../../redux/slices/identitySlice.js';

// The first action is the main one.
const CONDITIONS = {
  revoked: { icon: 'unlink-outline', tone: 'down', actionNames: ['pairAgain'] },
  storageFull: {
    icon: 'server-outline',
    tone: 'down',
    actionNames: ['tryNow', 'continueToCheckOut'],
  },
  storageUnreadable: { icon: 'warning-outline', tone: 'down', actionNames: ['tryNow'] },
  neverSynced: { icon: 'cloud-offline-outline', tone: 'idle', actionNames: ['tryNow'] },
  downloading: { icon: 'cloud-download-outline', tone: 'brand', actionNames: [] },
  wrongClock: { icon: 'time-outline', tone: 'idle', actionNames: ['keepWorking'] },
};

/** Explains a `condition` of `useBlockingCondition`, and what becomes of the unsent items. */
export function KioskConditionScreen({ condition, onContinue }) {
  const { t } = useTranslation('kiosk');
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { pendingCount } = useSelector(selectSyncStatus);
  const { icon, tone, actionNames } = CONDITIONS[condition];
  const handlers = {
    pairAgain: () => dispatch(forgetKioskPairing()),
    tryNow: () => dispatch(requestSync()),
    continueToCheckOut: onContinue,
    keepWorking: onContinue,
  };

  return (
    <BrandFrame>
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon={icon}
            tone={tone}
            title={t(`conditions.${condition}.title`)}
            message={t(`conditions.${condition}.message`)}
          >
            {condition === 'downloading' && (
              <ActivityIndicator
                size="large"
                color={colors.brand}
                aria-label={t('common:loading')}
              />
            )}
            {pendingCount > 0 && (
              <NoticeBanner
                tone="running"
                icon="shield-checkmark-outline"
                message={t('conditions.itemsKept', { count: pendingCount })}
                style={styles.notice}
              />
            )}
            <View style={styles.actions}>
              {actionNames.map((name, index) => (
                <AppButton
                  key={name}
                  variant={index === 0 ? 'primary' : 'secondary'}
                  label={t(`conditions.actions.${name}`)}
                  onPress={handlers[name]}
                  style={styles.action}
                />
              ))}
            </View>
          </EmptyState>
        </ScrollView>
      </Card>
    </BrandFrame>
  );
}

const createStyles = ({ space }) => ({
  card: { flex: 1, padding: 0 },
  content: { flexGrow: 1 },
  notice: { width: '100%', maxWidth: 560 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
    marginTop: space.sm,
  },
  action: { minWidth: 220 },
});
