import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from './createFormatters';
import { FormattersContext } from './useFormatters';

export function FormattersProvider({ isAmountMasked, children }) {
  const { i18n } = useTranslation();
  const formatters = useMemo(() => createFormatters(i18n, isAmountMasked), [i18n, isAmountMasked]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
