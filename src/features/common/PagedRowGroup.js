import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '@/components/ui';

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 40;

/** A RowGroup that renders its `items` a page at a time, since a ledger can hold 500 securities. */
export function PagedRowGroup({ header, items, renderRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageCount = Math.min(items.length - rowCount, PAGE_ROW_COUNT);
  return (
    <RowGroup>
      {header}
      {items.slice(0, rowCount).map(renderRow)}
      {nextPageCount > 0 && (
        <Button
          variant="plain"
          label={t('common.showMore', { number: nextPageCount })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
