import { IMPORT_FIELDS, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SETUP_ICONS } from '../../constants/setupIcons.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppButton } from '../common/AppButton.jsx';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { IconChip } from '../common/IconChip.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { SectionTitle } from '../common/SectionTitle.jsx';

const KIND_ICONS = {
  'job-cards': SETUP_ICONS.jobCards,
  operators: SETUP_ICONS.operators,
  machines: SETUP_ICONS.machines,
};

/** What a file needs, shown before one is chosen. */
export function ImportIntroduction({ kind, onShareTemplate }) {
  const { t } = useTranslation('import');
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <Card>
        <View style={styles.row}>
          <IconChip icon={KIND_ICONS[kind]} tone="brand" size={44} />
          <View style={styles.texts}>
            <AppText variant="heading">{t('intro.title')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('intro.limits', { megabytes: MAX_IMPORT_MEGABYTES, rows: MAX_IMPORT_ROWS })}
            </AppText>
          </View>
        </View>
        <AppText color="textSecondary">{t(`intro.message.${kind}`)}</AppText>
        <AppButton
          variant="tinted"
          icon="download-outline"
          label={t('intro.template')}
          onPress={onShareTemplate}
        />
      </Card>
      <SectionTitle title={t('intro.columns')} />
      <RowGroup>
        {IMPORT_FIELDS[kind].map(({ name, isRequired }) => (
          <ListRow
            key={name}
            title={t(`fields.${name}`)}
            subtitle={t(`fieldHints.${name}`)}
            pill={isRequired ? { tone: 'brand', label: t('mapping.required') } : null}
          />
        ))}
      </RowGroup>
    </>
  );
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
