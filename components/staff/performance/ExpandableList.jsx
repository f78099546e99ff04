import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../common/AppButton.jsx';

const EXPANSION_STEP = 40;

/** Renders the first `initialCount` of `items`, and a button that adds more. */
export function ExpandableList({ items, initialCount, renderItem, expandLabel }) {
  const { t } = useTranslation('performance');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(items.length - visibleCount, EXPANSION_STEP);
  const hasOwnLabel = expandLabel && visibleCount === initialCount;

  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <AppButton
          variant="plain"
          label={hasOwnLabel ? expandLabel : t('showMore', { number: nextCount })}
          onPress={() => setVisibleCount(visibleCount + EXPANSION_STEP)}
        />
      )}
    </>
  );
}
