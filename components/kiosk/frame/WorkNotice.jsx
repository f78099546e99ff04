import { useTranslation } from 'react-i18next';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppButton } from '../../common/AppButton.jsx';
import { IconButton } from '../../common/IconButton.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

/** A notice with an `action`. It covers no control, so the operator can finish typing first. */
export function WorkNotice({ action, onDismiss, ...bannerProps }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const buttons = (
    <>
      <AppButton variant="secondary" style={styles.action} {...action} />
      {onDismiss && (
        <IconButton icon="close" variant="plain" label={t('notices.dismiss')} onPress={onDismiss} />
      )}
    </>
  );
  return <NoticeBanner trailing={buttons} style={styles.banner} {...bannerProps} />;
}

const createStyles = ({ sizes, space }) => ({
  banner: { paddingVertical: space.sm, paddingEnd: space.sm },
  action: { minHeight: sizes.target },
});
