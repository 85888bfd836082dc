import { useTranslation } from 'react-i18next';

import { Button, CardTitle, FittedText, Row } from '@/components/ui';

import { openSecurities } from '../common/navigation';
import { ProfitChartCard } from '../common/ProfitChartCard';
import { ProfitText } from '../common/ProfitFigures';

export function ProfitOverTimeCard({ series }) {
  const { t } = useTranslation();

  function renderHeading({ isScrubbing, dateText, profitCents, changeCents }) {
    return (
      <>
        <CardTitle>{t('funds.profitOverTime')}</CardTitle>
        <Row gap={4} accessible>
          <ProfitText variant="label" cents={isScrubbing ? profitCents : changeCents} />
          <FittedText variant="caption" tone="secondary">
            {isScrubbing ? dateText : t('funds.inThisRange')}
          </FittedText>
        </Row>
      </>
    );
  }

  const emptyAction = <Button label={t('common.goToSecurities')} onPress={openSecurities} />;
  return <ProfitChartCard series={series} renderHeading={renderHeading} emptyAction={emptyAction} />;
}
