import { pickBy, uniq } from 'es-toolkit';
import { ValidationError, type InferType } from 'yup';
import { environmentSchema } from './environmentSchema';
import { isLoopbackHost } from './fields';

export type Environment = InferType<typeof environmentSchema>;

export class SettingsError extends Error {
  constructor(readonly problems: string[]) {
    const lines = problems.map((problem) => `  - ${problem}`);
    super(['Invalid settings (see docs/operations.md):', ...lines].join('\n'));
  }
}

/** Each group is set completely or not at all. */
const optionalGroups: (keyof Environment)[][] = [
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_SENDER', 'SMS_COUNTRIES'],
  ['POSTHOG_PROJECT_KEY', 'POSTHOG_HOST'],
];

function listCombinationProblems(variables: NodeJS.ProcessEnv): string[] {
  const problems = optionalGroups.flatMap((names) => {
    const presentName = names.find((name) => variables[name]);
    const missingNames = presentName ? names.filter((name) => !variables[name]) : [];
    return missingNames.map((name) => `${name} is required when ${presentName} is set.`);
  });
  if (variables.SMTP_SECURITY === 'none' && !isLoopbackHost(variables.SMTP_HOST ?? '')) {
    problems.push('SMTP_SECURITY can be none only when SMTP_HOST is a loopback address.');
  }
  return problems;
}

function listValueProblems(variables: NodeJS.ProcessEnv): string[] {
  try {
    environmentSchema.validateSync(variables, { abortEarly: false });
    return [];
  } catch (error) {
    if (error instanceof ValidationError) return uniq(error.errors);
    throw error;
  }
}

/** Throws one `SettingsError` that lists every problem. A blank variable counts as unset. */
export function validateEnvironment(allVariables: NodeJS.ProcessEnv): Environment {
  const variables = pickBy(allVariables, (value) => Boolean(value?.trim()));
  const problems = [...listValueProblems(variables), ...listCombinationProblems(variables)];
  if (problems.length > 0) throw new SettingsError(problems);
  return environmentSchema.cast(variables, { stripUnknown: true });
}
