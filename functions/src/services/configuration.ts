import { env } from 'node:process';

/** Its message names a variable and never quotes the value, so it is safe to log. */
export class ConfigurationError extends Error {}

/** A secret is set only while a function that binds it runs, so call this inside a handler. */
export function getRequiredVariable(name: string): string {
  const value: unknown = env[name];
  if (typeof value !== 'string' || value.trim() === '') {
    throw new ConfigurationError(`The environment variable ${name} is not set`);
  }
  return value.trim();
}
