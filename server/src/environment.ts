import { createPrivateKey, type KeyObject } from 'node:crypto';

import { StartupError } from './StartupError';

export type Environment = Record<string, string | undefined>;

/** Returns the trimmed values of `names`, or throws an error that lists every missing one. */
export const readRequiredSettings = <Name extends string>(
  environment: Environment,
  names: Name[]
): Record<Name, string> => {
  const missingNames = names.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) throw new StartupError(`Missing required settings: ${missingNames.join(', ')}.`);
  return Object.fromEntries(names.map((name) => [name, environment[name]?.trim()])) as Record<Name, string>;
};

/** Reads settings that only work together: returns undefined if none is set, and throws if only some are. */
export const readSettingGroup = <Name extends string>(
  environment: Environment,
  names: Name[]
): Record<Name, string> | undefined =>
  names.some((name) => environment[name]?.trim()) ? readRequiredSettings(environment, names) : undefined;

/** Runs `parse`, and replaces its error, which could quote a secret, with one that names the setting. */
export const parseSetting = <Value>(name: string, expectation: string, parse: () => Value): Value => {
  try {
    return parse();
  } catch {
    throw new StartupError(`${name} must be ${expectation}.`);
  }
};

/** Accepts `\n` in place of line breaks, as in a one-line environment variable. */
export const parsePrivateKey = (name: string, pem: string, keyType: 'ec' | 'rsa'): KeyObject =>
  parseSetting(name, `an ${keyType.toUpperCase()} private key in PEM format`, () => {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyType !== keyType) throw new Error(`Key type is ${key.asymmetricKeyType}, not ${keyType}.`);
    return key;
  });
