import {
  errorNamePattern,
  maxStackFrameCount,
  stackFramePattern,
  type AppErrorReport,
} from '@pov/contract';
import { Platform } from 'react-native';

/** As in `at FeedCard (address at /path/main.jsbundle:1:204816)`, which stacktrace-parser misreads. */
const hermesFramePattern = /^ +at (\S+) \((?:.*[/ ])?([\w.-]+:\d+:\d+)\)$/gm;

/** Drops each file's directory, which on iOS holds the id of the installation. */
function parseFrames(stack: string): string[] {
  return Array.from(
    stack.matchAll(hermesFramePattern),
    ([, functionName, location]) => `${functionName} (${location})`,
  );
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
    frames: parseFrames(stack)
      .filter((frame) => stackFramePattern.test(frame))
      .slice(0, maxStackFrameCount),
  };
}
