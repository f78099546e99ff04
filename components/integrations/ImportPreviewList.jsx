import { IMPORT_OUTCOMES } from '@shiftmark/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { ChoiceChip } from '../common/ChoiceChip.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { ErrorState } from '../common/ErrorState.jsx';
import { ListSkeleton } from '../common/ListSkeleton.jsx';
import { GroupedRow } from '../common/RowGroup.jsx';
import { ImportFileSettings } from './ImportFileSettings.jsx';
import { ImportQuestionCard } from './ImportQuestionCard.jsx';
import { ImportResultRow } from './ImportResultRow.jsx';
import { ImportSummaryCard } from './ImportSummaryCard.jsx';

function PreviewFailure({ error, onRetry, onPickFile }) {
  const { t } = useTranslation('import');
  const getMessageText = useMessageText();
  if (error.code !== 'functions/invalid-argument') {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="document-outline"
      tone="down"
      title={t('refusedTitle')}
      message={getMessageText(error)}
      action={{ label: t('chooseAnotherFile'), onPress: onPickFile }}
    />
  );
}

function OutcomeFilter({ rowCounts, selected, onSelect }) {
  const { t } = useTranslation('import');
  const styles = useThemedStyles(createStyles);
  const outcomes = IMPORT_OUTCOMES.filter((outcome) => rowCounts[outcome] > 0);
  if (outcomes.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.filters}
    >
      {[null, ...outcomes].map((outcome) => (
        <ChoiceChip
          key={String(outcome)}
          label={outcome ? t(`outcomeGroups.${outcome}`) : t('allRows')}
          selected={outcome === selected}
          onPress={() => onSelect(outcome)}
        />
      ))}
    </ScrollView>
  );
}

/** Returns the results with `outcome`, or all of them with the rows to fix first. */
function selectResults(results, outcome) {
  const selectByOutcome = (expected) => results.filter((result) => result.outcome === expected);
  if (outcome) return selectByOutcome(outcome);
  return [...selectByOutcome('error'), ...results.filter((result) => result.outcome !== 'error')];
}

/** The preview of the chosen file. `flow` comes from `useImportFlow`. */
export function ImportPreviewList({ flow }) {
  const styles = useThemedStyles(createStyles);
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const preview = flow.error ? null : flow.preview;
  const outcome = preview?.counts?.rows[chosenOutcome] > 0 ? chosenOutcome : null;
  const results = useMemo(() => selectResults(preview?.results ?? [], outcome), [preview, outcome]);

  const header = (
    <View style={styles.header}>
      <ImportFileSettings flow={flow} />
      {flow.error && (
        <PreviewFailure error={flow.error} onRetry={flow.reload} onPickFile={flow.pickFile} />
      )}
      {!preview && !flow.error && <ListSkeleton />}
      {preview?.question && (
        <ImportQuestionCard
          question={preview.question}
          disabled={flow.isLoading}
          onAnswer={flow.setAnswer}
        />
      )}
      {preview?.counts && (
        <>
          <ImportSummaryCard counts={preview.counts} />
          <OutcomeFilter
            rowCounts={preview.counts.rows}
            selected={outcome}
            onSelect={setChosenOutcome}
          />
        </>
      )}
    </View>
  );

  return (
    <FlashList
      data={results}
      keyExtractor={(result) => String(result.row_number)}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === results.length - 1}>
          <ImportResultRow result={item} />
        </GroupedRow>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ sizes, space }) => ({
  header: { gap: sizes.gap, paddingBottom: sizes.gap },
  filters: { gap: space.sm },
  content: { paddingBottom: space.lg },
});
