import { array, object, string, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup } from '../core/endpoint';
import { booleanField, createEnumField } from '../core/fields';

/** The value that each flag has unless the monitoring service says otherwise. */
export const flagDefaults = { boost_enabled: true };
export type FlagName = keyof typeof flagDefaults;

export const errorNamePattern = /^[A-Za-z]{1,60}$/;
/** `functionName (file:line:column)`. */
export const stackFramePattern = /^[\w$.<>]{1,100} \([\w.-]{1,100}:\d{1,9}:\d{1,9}\)$/;
export const maxStackFrameCount = 30;

/** It has no field for the error's message, which can quote what a user wrote. */
const appErrorReportSchema = object({
  name: string().matches(errorNamePattern, 'name must be a class name.').required(),
  origin: createEnumField(['render', 'uncaught']),
  platform: createEnumField(['ios', 'android', 'other']),
  frames: array(
    string()
      .matches(stackFramePattern, '${path} must have the form "function (file:line:column)".')
      .required(),
  )
    .max(maxStackFrameCount)
    .required(),
});
export type AppErrorReport = InferType<typeof appErrorReportSchema>;

export const monitoringEndpoints = {
  getLiveness: {
    method: 'GET',
    path: '/health/live',
    summary: 'Succeeds while the process answers, with or without its database',
    access: 'public',
    output: object({ status: createEnumField(['ok']) }),
  },
  getFlags: {
    method: 'GET',
    path: '/flags',
    summary: 'The feature flags for this user',
    access: 'member',
    output: object({ boost_enabled: booleanField }),
  },
  reportAppError: {
    method: 'POST',
    path: '/app-errors',
    summary: 'Reports an error in the app, without its message or the user',
    access: 'public',
    input: appErrorReportSchema,
    rateLimit: limitPerHour(60),
  },
} satisfies EndpointGroup;
