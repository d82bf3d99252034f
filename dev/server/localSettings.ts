import { defaultSettings, type Settings } from '@pov/server';
import { getCountries } from 'libphonenumber-js';

/** Every local client shares the loopback address, and no text message costs anything. */
export function createLocalSettings(secret: string, publicUrl: string): Settings {
  return {
    ...defaultSettings,
    secret,
    publicUrl,
    smsCountries: ['US', ...getCountries()],
    signInLimits: {
      ...defaultSettings.signInLimits,
      perContactPerHour: 15,
      perContactPerDay: 100,
      perClientAddressPerHour: 50_000,
    },
    operatorName: 'Example Operator',
    operatorEmail: 'support@example.com',
    logLevel: 'warn',
  };
}
