import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { filterBySearch } from '../../utils/textSearch.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { ListRow } from './ListRow.jsx';
import { ModalSheet } from './ModalSheet.jsx';
import { SearchField } from './SearchField.jsx';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={filterBySearch(options, searchText, ({ label, description }) => [label, description])}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText color="textMuted" centered>
            {t('noMatches')}
          </AppText>
        }
      />
    </>
  );
}

/** Picks one of `options` (`{ value, label, description, icon }`), then closes. */
export function ChoiceSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const renderOption = (option) => (
    <ListRow
      role="radio"
      aria-checked={option.value === value}
      icon={option.icon}
      title={option.label}
      subtitle={option.description}
      trailing={option.value === value ? <AppIcon name="checkmark" color="brand" /> : null}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  return (
    <ModalSheet scrolls={!isSearchable} onClose={onClose} {...sheetProps}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View>
          {options.map((option) => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </View>
      )}
    </ModalSheet>
  );
}
