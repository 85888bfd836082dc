import { useTranslation } from 'react-i18next';

import { Card, CardTitle, Text } from '@/components/ui';
import { computeDefaultFeeCents, toMilli } from '@/domain/money';
import { formatCurrency } from '@/lib/numberFormat';

import { FieldColumns, FormField } from '../../common/FormField';
import { useNumberValue } from '../../common/useNumberValue';
import { GridPreview } from './GridPreview';

const EXAMPLE_FEE_RATE = 0.01;
const EXAMPLE_AMOUNT = 10_000;

/** Restates the fee rate per ¥10,000, the unit in which brokers quote it. */
function FeeRateHint({ control }) {
  const { t } = useTranslation();
  const feeRate = useNumberValue(control, 'feeRate') || EXAMPLE_FEE_RATE;
  const feeCents = computeDefaultFeeCents({ feeRate, minFee: 0 }, toMilli(EXAMPLE_AMOUNT), 1);
  const perTenThousand = Number((feeRate * 100).toFixed(4));
  return (
    <Text variant="caption" tone="secondary">
      {t('securityForm.feeRateHint', { feeRate, perTenThousand, fee: formatCurrency(feeCents) })}
    </Text>
  );
}

export function SecurityFields({ control }) {
  const { t } = useTranslation();
  const formatOptionalLabel = (fieldName) => t('form.optionalField', { field: t(`fields.${fieldName}`) });
  return (
    <>
      <Card>
        <FieldColumns>
          <FormField control={control} name="code" autoCapitalize="characters" autoCorrect={false} />
          <FormField control={control} name="name" isFreeText placeholder={t('form.optional')} />
        </FieldColumns>
      </Card>
      <Card>
        <CardTitle>{t('securityForm.grid')}</CardTitle>
        <FieldColumns>
          <FormField control={control} name="startPrice" />
          <FormField control={control} name="stepPct" suffix="%" />
        </FieldColumns>
        <FieldColumns>
          <FormField control={control} name="sharesPerLevel" />
          <FormField control={control} name="levels" suffix={t('securityForm.eachSide')} />
        </FieldColumns>
        <GridPreview control={control} />
      </Card>
      <Card>
        <CardTitle>{t('securityForm.capitalAndFees')}</CardTitle>
        <FormField control={control} name="capital" placeholder="0" suffix="¥" />
        <FieldColumns isStackedWhenCompact>
          <FormField
            control={control}
            name="feeRate"
            label={formatOptionalLabel('feeRate')}
            placeholder="0"
            suffix="%"
          />
          <FormField control={control} name="minFee" label={formatOptionalLabel('minFee')} placeholder="0" suffix="¥" />
        </FieldColumns>
        <FeeRateHint control={control} />
      </Card>
    </>
  );
}
