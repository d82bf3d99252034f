import { CircleCheck } from 'lucide-react';
import { useState } from 'react';
import { OperatorEmail } from './operator';
import { Outcome } from './parts';
import { ReportForm } from './ReportForm';

export function ReportPage() {
  const [caseNumber, setCaseNumber] = useState<string | null>(null);
  if (caseNumber === null) {
    return (
      <>
        <p className="lead">
          You don't need an account, and nobody is told who reported. If someone is in danger right
          now, call your local emergency number first.
        </p>
        <ReportForm onReported={setCaseNumber} />
      </>
    );
  }
  return (
    <Outcome icon={CircleCheck} title="Thanks. A moderator will look at it.">
      <p className="case-number">
        <span className="caption muted">Your case number</span>
        <strong>{caseNumber}</strong>
      </p>
      <p className="muted">
        To add something, write to <OperatorEmail /> and quote this number. To protect our users, we
        never say whether an account exists.
      </p>
      <button className="button" onClick={() => setCaseNumber(null)}>
        Report something else
      </button>
    </Outcome>
  );
}
