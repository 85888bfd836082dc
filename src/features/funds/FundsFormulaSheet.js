import { useTranslation } from 'react-i18next';

import { FittedText, GroupTitle, ListRow } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';

import { FormulaSheet } from '../common/FormulaSheet';
import { openSecurity } from '../common/navigation';
import { PagedRowGroup } from '../common/PagedRowGroup';

/** A funds figure's formula, followed by each security's part. */
export function FundsFormulaSheet({ formula, summaries, onClose }) {
  const { t } = useTranslation();

  function showSecurity(securityId) {
    onClose();
    openSecurity(securityId);
  }

  function renderPart(summary) {
    const { security } = summary;
    const { value, tone, detail } = formula.describePart(summary);
    return (
      <ListRow
        key={security.id}
        title={getSecurityTitle(security)}
        subtitle={detail}
        trailing={<FittedText tone={tone}>{value}</FittedText>}
        hasChevron
        onPress={() => showSecurity(security.id)}
      />
    );
  }

  return (
    <FormulaSheet formula={formula} onClose={onClose}>
      {summaries.length > 0 && (
        <>
          <GroupTitle>{t('funds.bySecurity')}</GroupTitle>
          <PagedRowGroup items={summaries} renderRow={renderPart} />
        </>
      )}
    </FormulaSheet>
  );
}
