import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SETUP_ICONS } from '../../constants/setupIcons.js';
import { SPACE } from '../../constants/theme.js';
import { INTEGRATIONS_ROUTES } from '../../navigation/routes/integrationsRoutes.js';
import { filterBySearch } from '../../utils/textSearch.js';
import { AppButton } from '../common/AppButton.jsx';
import { AppText } from '../common/AppText.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { QueryStateView } from '../common/QueryStateView.jsx';
import { GroupedRow } from '../common/RowGroup.jsx';
import { ScreenLayout } from '../common/ScreenLayout.jsx';
import { SearchField } from '../common/SearchField.jsx';
import { SegmentedTabs } from '../common/SegmentedTabs.jsx';

function RecordRows({ records, searchText, getSearchTexts, renderRow, header, isTruncated }) {
  const { t } = useTranslation('setup');
  const deferredSearchText = useDeferredValue(searchText);
  const matches = filterBySearch(records, deferredSearchText, getSearchTexts);
  const emptyState = deferredSearchText ? (
    <EmptyState icon="search-outline" tone="neutral" title={t('common:noMatches')} />
  ) : (
    <EmptyState icon="file-tray-outline" tone="neutral" title={t('list.emptyTab')} />
  );
  const truncationNote = (
    <AppText variant="caption" color="textMuted" centered style={styles.note}>
      {t('list.truncated', { limit: records.length })}
    </AppText>
  );

  return (
    <FlashList
      data={matches}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={
        header && !searchText ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={isTruncated ? truncationNote : null}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const READY_QUERY = { status: 'ready' };

/**
 * A searchable list screen of Setup. `name` selects its icon and its texts, `setup:<name>.*`.
 * `importKind` adds the Import button. `emptyAction` comes before "Add first" in the empty state.
 * A list of records that `usePlantData` already holds needs no `query`.
 */
export function SetupList({
  name,
  query = READY_QUERY,
  isCollectionEmpty,
  tabs,
  onAdd,
  importKind,
  emptyAction,
  ...rowProps
}) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const isReady = query.status === 'ready';

  const importAction = importKind && {
    label: t('list.import'),
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate(INTEGRATIONS_ROUTES.import, { kind: importKind }),
  };
  const addFirstAction = { label: t(`${name}.addFirst`), icon: 'add', onPress: onAdd };
  const [mainAction, otherAction] = [emptyAction, addFirstAction, importAction].filter(Boolean);

  const footer = (
    <View style={styles.footer}>
      {importAction && <AppButton variant="secondary" {...importAction} />}
      <AppButton label={t(`${name}.add`)} icon="add" onPress={onAdd} style={styles.addButton} />
    </View>
  );

  if (isReady && isCollectionEmpty) {
    return (
      <ScreenLayout title={t(`${name}.title`)}>
        <EmptyState
          icon={SETUP_ICONS[name]}
          title={t(`${name}.emptyTitle`)}
          message={t(`${name}.emptyMessage`)}
          action={mainAction}
        >
          {otherAction && <AppButton variant="plain" {...otherAction} />}
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t(`${name}.title`)}
      scrolls={false}
      footer={isReady && !searchText ? footer : null}
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t(`${name}.search`)}
      />
      {tabs && <SegmentedTabs {...tabs} />}
      <QueryStateView query={query}>
        <RecordRows key={tabs?.value} searchText={searchText} {...rowProps} />
      </QueryStateView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACE.md },
  content: { paddingBottom: SPACE.md },
  note: { padding: SPACE.lg },
  footer: { flexDirection: 'row', gap: SPACE.md },
  addButton: { flex: 1 },
});
