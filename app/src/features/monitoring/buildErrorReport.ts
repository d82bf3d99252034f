import {
  errorNamePattern,
  maxStackFrameCount,
  stackFramePattern,
  type AppErrorReport,
} from '@pov/contract';
import { Platform } from 'react-native';
import { parse as parseStack, type StackFrame } from 'stacktrace-parser';

function formatFrame({ methodName, file, lineNumber, column }: StackFrame): string {
  // A path on iOS holds the id of the installation, and Hermes prefixes "address at ".
  const fileName = file?.replace(/\?.*/, '').split(/[/ ]/).at(-1);
  return `${methodName} (${fileName}:${lineNumber}:${column})`;
}

/** Keeps the class name and code locations of `thrown`. Its message may quote the user's text. */
export function buildErrorReport(
  thrown: unknown,
  origin: AppErrorReport['origin'],
): AppErrorReport {
  const error = thrown instanceof Error ? thrown : undefined;
  const stack = error?.stack?.replace(error.message, '') ?? '';
  return {
    name: error && errorNamePattern.test(error.name) ? error.name : 'Error',
    origin,
    platform: Platform.select({ ios: 'ios', android: 'android', default: 'other' }),
    frames: parseStack(stack)
      .map(formatFrame)
      .filter((frame) => stackFramePattern.test(frame))
      .slice(0, maxStackFrameCount),
  };
}
