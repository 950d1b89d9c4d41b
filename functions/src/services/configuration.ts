/** A secret is set only while a function that binds it runs, so call this inside a handler. */
export function getRequiredVariable(name: string): string {
  const { [name]: value } = process.env;
  if (value === undefined || value.trim() === '') throw new MissingVariableError(name);
  return value.trim();
}

export class MissingVariableError extends Error {
  constructor(variableName: string) {
    super(`The environment variable ${variableName} is not set`);
  }
}
