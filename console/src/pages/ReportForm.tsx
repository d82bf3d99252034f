import {
  countCharacters,
  getValidationMessage,
  reasonCodeLabels,
  reasonCodes,
  webReportLimits,
  webReportSchema,
  type Input,
} from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { describeError, signedOutApi } from '../shared/api';
import { TextField } from '../shared/TextField';
import { ErrorText } from './parts';

type Report = Input<'createWebReport'>;

const textFieldNames = ['subject', 'description'] as const;

function getFieldError(report: object, name: (typeof textFieldNames)[number]): string | null {
  return getValidationMessage(webReportSchema.pick([name]), report);
}

export function ReportForm({ onReported }: { onReported: (caseNumber: string) => void }) {
  const formRef = useRef<HTMLFormElement>(null);
  const descriptionId = useId();
  const descriptionErrorId = useId();
  const [report, setReport] = useState<Report>({ subject: '', description: '' });
  const [showsErrors, setShowsErrors] = useState(false);
  const submission = useMutation({
    mutationFn: () => signedOutApi.createWebReport(report),
    onSuccess: ({ caseNumber }) => onReported(caseNumber),
  });

  // Sending the same text again is a repeat, while an edited text is a new report.
  function updateReport(fields: Partial<Report>) {
    setReport({ ...report, ...fields, id: createUuid() });
  }

  function submitReport() {
    setShowsErrors(true);
    const invalidName = textFieldNames.find((name) => getFieldError(report, name));
    if (invalidName) formRef.current?.querySelector<HTMLElement>(`[name=${invalidName}]`)?.focus();
    else submission.mutate();
  }

  const descriptionError = showsErrors ? getFieldError(report, 'description') : null;
  return (
    <form
      ref={formRef}
      className="card stack"
      onSubmit={(event) => {
        event.preventDefault();
        submitReport();
      }}
    >
      <TextField
        label="Link or username"
        name="subject"
        placeholder="@username or link"
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        value={report.subject}
        error={showsErrors ? getFieldError(report, 'subject') : null}
        onChange={(event) => updateReport({ subject: event.target.value })}
      />
      <fieldset className="choices">
        <legend>What's wrong?</legend>
        {reasonCodes.map((reasonCode) => (
          <label key={reasonCode}>
            <input
              type="radio"
              name="reasonCode"
              checked={report.reasonCode === reasonCode}
              onChange={() => updateReport({ reasonCode })}
            />
            {reasonCodeLabels[reasonCode]}
          </label>
        ))}
      </fieldset>
      <div className="field">
        <label htmlFor={descriptionId}>What happened?</label>
        <textarea
          id={descriptionId}
          name="description"
          className="input"
          rows={5}
          value={report.description}
          aria-invalid={Boolean(descriptionError)}
          aria-describedby={descriptionError ? descriptionErrorId : undefined}
          onChange={(event) => updateReport({ description: event.target.value })}
        />
        <p className="caption muted counter">
          {countCharacters(report.description)}/{webReportLimits.descriptionLength}
        </p>
        <ErrorText id={descriptionErrorId} message={descriptionError} />
      </div>
      <ErrorText message={submission.error && describeError(submission.error)} />
      <button className="button primary" disabled={submission.isPending}>
        Send report
      </button>
    </form>
  );
}
