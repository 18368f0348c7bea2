import { useTranslation } from 'react-i18next';

import { AppText, Button, Row } from '../../../components';
import { useLeadExport } from '../../../hooks/useLeadReport';

export function ExportButtons() {
  const { t } = useTranslation();
  const { mutate, isPending, variables, step } = useLeadExport();

  const getExportProps = fileType => ({
    isBusy: isPending && variables === fileType,
    disabled: isPending && variables !== fileType,
    onPress: () => mutate(fileType),
  });

  return (
    <>
      {isPending && (
        <AppText role="status" variant="secondary" isCentered>
          {t(`leads.reports.steps.${step}`)}
        </AppText>
      )}
      <Row>
        <Button
          fills
          variant="secondary"
          icon="grid-outline"
          label={t('leads.reports.exportCsv')}
          {...getExportProps('csv')}
        />
        <Button
          fills
          icon="document-text-outline"
          label={t('leads.reports.exportPdf')}
          {...getExportProps('pdf')}
        />
      </Row>
    </>
  );
}
