import { useState } from 'react';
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
  // Kept apart from the mutation, so that cancelling the picker leaves the preview in place.
  const [uploadedFile, setUploadedFile] = useState(null);
  const stepProps = {
    kind,
    header: <Header title={t(`imports.${kind}.title`)} />,
    isUploading: upload.isPending,
    onChooseFile: () =>
      upload.mutate(undefined, {
        onSuccess: file => file && setUploadedFile(file),
        onError: () => setUploadedFile(null),
      }),
  };

  return uploadedFile ? (
    <JobSteps key={uploadedFile.jobId} {...uploadedFile} {...stepProps} />
  ) : (
    <FileStep {...stepProps} error={upload.error} />
  );
}

function JobSteps({ jobId, ...stepProps }) {
  const { data: job, error } = useImportJob(jobId);

  if (job?.status === 'done') {
    return <ResultStep {...stepProps} job={job} />;
  }
  const refusal = error && isRejection(error) ? error : job?.error;
  if (refusal) {
    return <FileStep {...stepProps} error={refusal} />;
  }
  if (!job?.preview || job.status === 'importing') {
    return <ProgressStep {...stepProps} job={job} />;
  }
  return (
    <PreviewStep {...stepProps} job={job} isRefreshing={isJobPending(job)} />
  );
}
