import { formatCount, reasonCodeLabels, type CaseReport, type ModerationItem } from '@pov/contract';
import { Age } from '../ui/time';

function describeReporter({ source, reporterUsername, caseNumber }: CaseReport): string {
  if (source === 'wordCheck') return 'Word check';
  if (source === 'web') return `Web page, ${caseNumber}`;
  return reporterUsername ? `@${reporterUsername}` : 'Deleted account';
}

export function ReportsCard({ item: { reports, reportCount } }: { item: ModerationItem }) {
  return (
    <section className="card stack compact" aria-label="Reports">
      <h2 className="small-heading">{formatCount(reportCount, 'report')}</h2>
      <ul className="plain-list divided">
        {reports.map((report) => (
          <li key={report.caseNumber}>
            <strong>{reasonCodeLabels[report.reasonCode]}</strong>
            {report.note && <p className="user-text">{report.note}</p>}
            <p className="caption muted">
              {describeReporter(report)} · <Age since={report.createdAt} /> ago
            </p>
          </li>
        ))}
      </ul>
    </section>
  );
}
