import { useTranslation } from 'react-i18next';

import { Header } from '../../components';
import {
  isJobPending,
  useImportJob,
  useUploadImport,
} from '../../hooks/useImports';
import { isRejection } from '../../services/apiError';
import { FileStep } from './components/FileStep';
import { PreviewStep } from './components/PreviewStep';
import { ProgressStep } from './components/ProgressStep';
import { ResultStep } from './components/ResultStep';

/** Imports `route.params.kind`, "participants" or "programme": file, preview, result. */
export function ImportScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const upload = useUploadImport(kind);
  const header = <Header title={t(`imports.${kind}.title`)} />;
  const fileStepProps = { kind, header, onChooseFile: () => upload.mutate() };

  if (!upload.data) {
    return (
      <FileStep
        {...fileStepProps}
        error={upload.error}
        isBusy={upload.isPending}
      />
    );
  }
  return <JobSteps {...upload.data} fileStepProps={fileStepProps} />;
}

function JobSteps({ jobId, fileName, fileStepProps }) {
  const { header, onChooseFile } = fileStepProps;
  const { data: job, error } = useImportJob(jobId);

  if (job?.status === 'done') {
    return <ResultStep header={header} job={job} />;
  }
  const refusal = error && isRejection(error) ? error : job?.error;
  if (refusal) {
    return <FileStep {...fileStepProps} error={refusal} />;
  }
  if (!job?.preview || job.status === 'importing') {
    return <ProgressStep header={header} job={job} fileName={fileName} />;
  }
  return (
    <PreviewStep
      header={header}
      job={job}
      fileName={fileName}
      isRefreshing={isJobPending(job)}
      onChooseFile={onChooseFile}
    />
  );
}
